from flask_mail import Message


def print_mail(message: Message) -> None:
    print(f"[mail] to {', '.join(message.send_to)}: {message.subject}\n{message.body}", flush=True)
