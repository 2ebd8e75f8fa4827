import re
import uuid
from dataclasses import dataclass

from jobfinch.accounts.models import User
from jobfinch.auth.tokens import issue_token
from jobfinch.database import begin_transaction


@dataclass
class Seeker:
    id: str
    email: str
    token: str

    @property
    def headers(self):
        return {"Authorization": f"Bearer {self.token}"}


def create_seeker(**fields):
    with begin_transaction() as session:
        user = User(**{"email": f"{uuid.uuid4().hex}@example.com", "time_zone": "UTC", **fields})
        token = issue_token(session, user)
    return Seeker(user.id, user.email, token)


def read_code(message):
    return re.search(r"\b\d{6}\b", message.get_body("plain").get_content()).group()


def request_code(client, outbox, email):
    client.post("/auth/register", json={"email": email}).raise_for_status()
    return read_code(outbox[-1])


def sign_in(client, outbox, email):
    return client.post("/auth/verify", json={"email": email, "code": request_code(client, outbox, email)})
