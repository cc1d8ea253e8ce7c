from contextlib import contextmanager
from threading import Thread

import uvicorn
from aiosmtpd.controller import Controller

from dev.smtp_sink import SinkHandler
from dev.stack import find_free_port, wait_until
from jalon.main import create_app


@contextmanager
def run_api_thread(settings):
    """Yields the URL of an API in this process, whose modules a test can patch."""
    port = find_free_port()
    config = uvicorn.Config(create_app(settings), port=port, log_config=None, timeout_keep_alive=60)
    server = uvicorn.Server(config)
    thread = Thread(target=server.run)
    thread.start()
    try:
        wait_until(lambda: server.started)
        yield f"http://127.0.0.1:{port}"
    finally:
        server.should_exit = True
        thread.join()


@contextmanager
def run_smtp_sink(port, **controller_options):
    """Yields the list of received mails."""
    mails = []
    controller = Controller(
        SinkHandler(mails.append), "127.0.0.1", port, ready_timeout=60, **controller_options
    )
    controller.start()
    try:
        yield mails
    finally:
        controller.stop()
