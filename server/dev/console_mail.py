from flask_mail import Message


def print_mail(message: Message) -> None:
    print(f"[mail] to {message.recipients[0]}: {message.subject}\n{message.body}", flush=True)
