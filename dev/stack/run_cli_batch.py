"""Runs several `jobfinch` commands in one process, because importing the server takes longer than a command.

Standard input is a JSON list of argument lists. Standard output is a JSON list of each command's last output line.
"""

import io
import json
import sys
from contextlib import redirect_stdout

from jobfinch.cli import app


def run_command(arguments: list[str]) -> str:
    with redirect_stdout(io.StringIO()) as output:
        exit_code = app(arguments, standalone_mode=False)
    if exit_code:
        sys.exit(f"jobfinch {arguments} exited with status {exit_code}: {output.getvalue()}")
    return output.getvalue().strip().rpartition("\n")[2]


if __name__ == "__main__":
    print(json.dumps([run_command(arguments) for arguments in json.load(sys.stdin)]))
