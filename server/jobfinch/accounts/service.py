from sqlalchemy import select
from sqlalchemy.orm import Session

from jobfinch.accounts.models import User
from jobfinch.accounts.schemas import AccountUpdate
from jobfinch.settings import get_settings


def get_or_create_user(session: Session, email: str) -> User:
    user = session.scalar(select(User).where(User.email == email))
    if user is None:
        user = User(email=email, time_zone=get_settings().board_time_zone.key)
        session.add(user)
        session.flush()
    return user


def update_user(user: User, update: AccountUpdate) -> None:
    for field_name, value in update.model_dump(by_alias=False, exclude_none=True).items():
        setattr(user, field_name, value)


def lock_user(session: Session, user: User) -> None:
    """Serialize the transactions of `user`, so that a "one per" or "at most" check holds until the commit."""
    session.execute(select(User.id).where(User.id == user.id).with_for_update())
