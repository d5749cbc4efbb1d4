from typing import Protocol
from uuid import UUID


class PushGateway(Protocol):
    def register(self, account_id: UUID, device_token: str) -> None: ...

    def send(self, account_id: UUID, title: str, body: str) -> None: ...
