import re
from email.message import Message

from aiosmtpd import handlers
from aiosmtpd.controller import Controller

from service_stack.processes import HOST, TIMEOUT_SECONDS, find_free_port, wait_until


class SmtpServer(handlers.Message):
    """Records the latest sign-in code of each recipient."""

    def __init__(self) -> None:
        super().__init__()
        self.port = find_free_port()
        self._codes_by_email: dict[str, str] = {}

    def start(self) -> None:
        self._controller = Controller(
            self, HOST, self.port, ready_timeout=TIMEOUT_SECONDS, server_hostname="localhost"
        )
        self._controller.start()

    def stop(self) -> None:
        self._controller.stop()

    def handle_message(self, message: Message) -> None:
        (self._codes_by_email[message["To"]],) = re.findall(r"\d{6}", message["Subject"])

    def wait_for_code(self, email: str) -> str:
        return wait_until(lambda: self._codes_by_email.pop(email, None))
