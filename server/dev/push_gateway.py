from uuid import UUID


class ConsolePushGateway:
    def register(self, account_id: UUID, device_token: str) -> None:
        print(f"[push] registered a device for {account_id}", flush=True)

    def send(self, account_id: UUID, title: str, body: str) -> None:
        print(f"[push] to {account_id}: {title}: {body}", flush=True)
