from typing import Literal

from jalon.schemas import Schema, Text

SignalType = Literal["ready", "records_changed", "rule_set_published", "reports_changed"]


class LiveAuthentication(Schema):
    """The first message that a client sends on the WebSocket."""

    token: Text


class LiveSignal(Schema):
    """A message from the server. Each type calls for a pull, which carries the news itself."""

    type: SignalType
