"""Runs the app's TypeScript verdict engine, bundled from `engine/main.ts`, in a Node subprocess."""

import asyncio
import json
import logging
import os
import subprocess
from collections.abc import Sequence
from datetime import date
from pathlib import Path
from typing import Any

from pydantic import TypeAdapter, ValidationError

from jalon.sync.records.verdict import VerdictResult

logger = logging.getLogger(__name__)

ENGINE_PATH = Path(__file__).parents[2] / "engine" / "dist" / "engine.cjs"
ENGINE_TIMEOUT_SECONDS = 30
# In a process this short-lived, the optimising compiler doubles the CPU time.
NODE_COMMAND = ["node", "--no-opt"]

_RESULTS_ADAPTER = TypeAdapter(list[VerdictResult])


def _parse_results(line: bytes) -> list[VerdictResult] | None:
    try:
        return _RESULTS_ADAPTER.validate_json(line)
    except ValidationError:
        logger.error("The engine returned no valid result for a path: %.300s", line.decode())
        return None


async def run_engine(
    paths: Sequence[str], rule_sets: Sequence[dict[str, Any]], current_date: date
) -> list[list[VerdictResult] | None]:
    """Returns, for each JSON text of `paths`, one result per rule set, or None if the path failed.

    Raises SubprocessError if the process fails or exceeds ENGINE_TIMEOUT_SECONDS.
    """
    header = json.dumps({"currentDate": current_date.isoformat(), "ruleSets": rule_sets})
    process = await asyncio.to_thread(
        subprocess.run,
        [*NODE_COMMAND, str(ENGINE_PATH)],
        input="\n".join([header, *paths]).encode(),
        stdout=subprocess.PIPE,
        # The engine needs none of the server's secrets, and NODE_* variables can slow its start.
        env={"PATH": os.environ["PATH"]},
        timeout=ENGINE_TIMEOUT_SECONDS,
        check=True,
    )
    return [_parse_results(line) for line in process.stdout.splitlines()]
