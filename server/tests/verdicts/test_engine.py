import asyncio
import json
import subprocess
from datetime import date

from jalon.verdicts import engine
from tests.support.rules import create_path, load_content

# No valid path makes the engine loop, so a preloaded script does, on the line `"loop"`.
INFINITE_LOOP_SCRIPT = """
const { parse } = JSON;
JSON.parse = (text) => {
  while (text === '"loop"');
  return parse(text);
};
"""


def serialize_path(block_one_credits):
    years = [change["data"] | {"id": change["id"]} for change in create_path(block_one_credits)]
    return json.dumps({"years": years, "subjects": [], "profile": None})


def test_path_that_never_ends_times_out_alone(monkeypatch, tmp_path, caplog):
    script_path = tmp_path / "infinite_loop.cjs"
    script_path.write_text(INFINITE_LOOP_SCRIPT)
    monkeypatch.setattr(engine, "NODE_COMMAND", [*engine.NODE_COMMAND, "--require", script_path])
    paths = [serialize_path(45), '"loop"', serialize_path(60)]

    results = asyncio.run(engine.run_engine(paths, [load_content()], date(2027, 1, 10)))

    assert [each and each[0].status for each in results] == ["not_eligible", None, "eligible"]
    assert "ERR_SCRIPT_EXECUTION_TIMEOUT" in caplog.text


def test_engine_does_not_print_a_truncated_input():
    process = subprocess.run(
        ["node", engine.ENGINE_PATH], input=b'{"nationalityStatus": "non_', capture_output=True
    )
    assert (process.returncode, process.stderr) == (1, b"The verdict engine failed: SyntaxError\n")
