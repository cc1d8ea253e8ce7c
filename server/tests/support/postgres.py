"""A private PostgreSQL cluster, which a test can stop and start."""

import os
import shutil
import subprocess
from contextlib import contextmanager
from pathlib import Path
from tempfile import TemporaryDirectory

from dev.stack import find_free_port

# PostgreSQL refuses to run as root.
OWNER = "nobody" if os.geteuid() == 0 else None


class Cluster:
    def __init__(self, directory):
        self._directory = directory
        self._port = find_free_port()
        self.url = f"postgresql://postgres@127.0.0.1:{self._port}/postgres"

    def initialize(self):
        self._run_pg_ctl("initdb", "-o", "-U postgres -A trust -E UTF8 --no-locale --no-sync")

    def start(self):
        options = f"-h 127.0.0.1 -p {self._port} -k {self._directory}"
        self._run_pg_ctl("start", "-o", options)

    def stop(self, mode):
        """`fast` writes a checkpoint. `immediate` is a crash: the next start replays the WAL."""
        self._run_pg_ctl("stop", "-m", mode)

    def is_running(self):
        return (self._directory / "postmaster.pid").exists()

    def _run_pg_ctl(self, *arguments):
        binary_directory = subprocess.check_output(["pg_config", "--bindir"], text=True).strip()
        subprocess.run(
            [Path(binary_directory, "pg_ctl"), "-D", self._directory, *arguments],
            cwd=self._directory,
            # On macOS, the server exits unless the locale is set.
            env={"LC_ALL": "C"},
            user=OWNER,
            check=True,
        )


@contextmanager
def run_cluster():
    # Not pytest's tmp_path, whose parent directory OWNER cannot enter.
    with TemporaryDirectory(prefix="jalon_cluster_") as directory:
        if OWNER:
            shutil.chown(directory, OWNER)
        cluster = Cluster(Path(directory))
        cluster.initialize()
        cluster.start()
        try:
            yield cluster
        finally:
            if cluster.is_running():
                cluster.stop("immediate")
