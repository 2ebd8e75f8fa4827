from sqlalchemy import select
from sqlalchemy.dialects.mysql import insert
from sqlalchemy.orm import Session

from jobfinch.accounts.models import User
from jobfinch.accounts.schemas import AccountUpdate
from jobfinch.settings import get_settings


def get_or_create_user(session: Session, email: str) -> User:
    # An upsert, because two first sign-ins of one address can be concurrent.
    session.execute(
        insert(User)
        .values(email=email, time_zone=get_settings().board_time_zone.key)
        .on_duplicate_key_update(email=email)
    )
    return session.scalars(select(User).where(User.email == email)).one()


def find_user(session: Session, email: str) -> User | None:
    return session.scalar(select(User).where(User.email == email))


def update_user(user: User, update: AccountUpdate) -> None:
    for field_name, value in update.model_dump(by_alias=False, exclude_none=True).items():
        setattr(user, field_name, value)


def lock_user(session: Session, user: User) -> None:
    """Serialize the transactions of `user`, so that a "one per" or "at most" check holds until the commit."""
    session.execute(select(User.id).where(User.id == user.id).with_for_update())
