"""Clients for a running API."""

import json
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager

import httpx
from websockets.sync.client import connect

TIMEOUT_SECONDS = 60


class ApiClient(httpx.Client):
    """An HTTP client, signed in if it is given the result of a sign-in."""

    def __init__(self, base_url, sign_in=None):
        super().__init__(base_url=base_url, timeout=TIMEOUT_SECONDS, verify=False, trust_env=False)
        if sign_in:
            self.token, self.user = sign_in.token, sign_in.user
            self.headers["Authorization"] = f"Bearer {self.token}"

    def post_json(self, path, body):
        """Unlike httpx's own encoder, this one lets NaN and lone surrogates through."""
        return self.post(
            path, content=json.dumps(body), headers={"Content-Type": "application/json"}
        )

    def push(self, *changes, **fields):
        """Returns the results."""
        body = {"changes": changes, **fields}
        return self.post_json("/sync", body).raise_for_status().json()["results"]

    def pull(self, since=0):
        return self.get("/sync", params={"since": since}).raise_for_status().json()

    def pull_all(self, since=0):
        """Returns the changes of every page."""
        page = self.pull(since)
        return page["changes"] + (self.pull_all(page["cursor"]) if page["hasMore"] else [])

    def connect_socket(self):
        return connect(f"ws://{self.base_url.netloc.decode()}/live", proxy=None)

    @contextmanager
    def open_live_socket(self):
        with self.connect_socket() as websocket:
            websocket.send(json.dumps({"token": self.token}))
            assert receive_signal(websocket) == "ready"
            yield websocket


def receive_signal(websocket):
    return json.loads(websocket.recv(TIMEOUT_SECONDS))["type"]


def get_error(response):
    return response.status_code, response.json()["code"]


def run_in_parallel(function, count):
    with ThreadPoolExecutor(count) as executor:
        return list(executor.map(function, range(count)))
