"""Publishes signals on one Redis channel, and dispatches them to this process's WebSockets."""

import asyncio
import logging
from collections import defaultdict
from collections.abc import Iterable, Iterator
from contextlib import contextmanager, suppress
from uuid import UUID

from pydantic import BaseModel, ValidationError
from redis.asyncio import BlockingConnectionPool, Redis
from redis.exceptions import RedisError

from jalon.realtime.schemas import SignalType
from jalon.settings import Settings

logger = logging.getLogger(__name__)

TIMEOUT_SECONDS = 2
RECONNECT_DELAY_SECONDS = 1
HEALTH_CHECK_INTERVAL_SECONDS = 30
MAX_CONNECTION_COUNT = 10
MAX_QUEUED_SIGNAL_COUNT = 8

SignalQueue = asyncio.Queue[SignalType]


class Envelope(BaseModel):
    type: SignalType
    # None addresses every user.
    user_ids: list[UUID] | None


class SignalBus:
    """Publishing never raises: a lost signal only delays a pull until the next sync cycle."""

    def __init__(self, settings: Settings) -> None:
        self._channel = f"{settings.redis_namespace}:signals"
        self._queues_by_user_id: defaultdict[UUID, set[SignalQueue]] = defaultdict(set)
        self._redis = Redis.from_pool(
            BlockingConnectionPool.from_url(
                settings.redis_url,
                max_connections=MAX_CONNECTION_COUNT,
                timeout=TIMEOUT_SECONDS,
                socket_timeout=TIMEOUT_SECONDS,
                socket_connect_timeout=TIMEOUT_SECONDS,
                health_check_interval=HEALTH_CHECK_INTERVAL_SECONDS,
            )
        )

    async def notify_users(self, user_ids: Iterable[UUID], signal_type: SignalType) -> None:
        await self._publish_signal(Envelope(type=signal_type, user_ids=list(user_ids)))

    async def notify_all(self, signal_type: SignalType) -> None:
        await self._publish_signal(Envelope(type=signal_type, user_ids=None))

    @contextmanager
    def subscribe(self, user_id: UUID) -> Iterator[SignalQueue]:
        queue = SignalQueue(MAX_QUEUED_SIGNAL_COUNT)
        queues = self._queues_by_user_id[user_id]
        queues.add(queue)
        try:
            yield queue
        finally:
            queues.remove(queue)
            if not queues:
                del self._queues_by_user_id[user_id]

    async def listen(self) -> None:
        """Delivers signals until cancelled, reconnecting after an outage."""
        is_outage_logged = False
        while True:
            try:
                async with self._redis.pubsub() as pubsub:
                    await pubsub.subscribe(self._channel)
                    if is_outage_logged:
                        # Signals published during the outage were dropped.
                        self._deliver_signal(Envelope(type="records_changed", user_ids=None))
                        is_outage_logged = False
                    while True:
                        message = await pubsub.get_message(
                            ignore_subscribe_messages=True, timeout=HEALTH_CHECK_INTERVAL_SECONDS
                        )
                        if message:
                            self._handle_message(message["data"])
            except RedisError as error:
                if not is_outage_logged:
                    logger.warning("Live updates are suspended: %r", error)
                    is_outage_logged = True
                await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def close(self) -> None:
        await self._redis.aclose()

    async def _publish_signal(self, envelope: Envelope) -> None:
        try:
            await self._redis.publish(self._channel, envelope.model_dump_json())
        except RedisError as error:
            logger.warning("Signal %s was not published: %r", envelope.type, error)

    def _handle_message(self, data: bytes) -> None:
        try:
            envelope = Envelope.model_validate_json(data)
        except ValidationError:
            # During a release, a newer process may publish a type that this one does not know.
            logger.warning("Ignored an invalid signal: %.100r", data)
        else:
            self._deliver_signal(envelope)

    def _deliver_signal(self, envelope: Envelope) -> None:
        user_ids = self._queues_by_user_id if envelope.user_ids is None else envelope.user_ids
        for user_id in user_ids:
            for queue in self._queues_by_user_id.get(user_id, ()):
                # A full queue already holds a signal, which causes the same pull.
                with suppress(asyncio.QueueFull):
                    queue.put_nowait(envelope.type)
