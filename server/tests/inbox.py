import re
from email import message_from_bytes, policy


class Inbox:
    """An aiosmtpd handler that records messages."""

    def __init__(self):
        self.messages = []
        self.rejects_recipients = False

    async def handle_RCPT(self, server, session, envelope, address, options):
        if self.rejects_recipients:
            return f"550 <{address}>: no such user"
        envelope.rcpt_tos.append(address)
        return "250 OK"

    async def handle_DATA(self, server, session, envelope):
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"

    def get_last_code(self):
        return re.search(r"\b\d{6}\b", self.messages[-1].get_content()).group()
