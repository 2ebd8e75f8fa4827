from fastapi import APIRouter

from jobfinch.accounts.schemas import Account, AccountUpdate
from jobfinch.accounts.service import update_user
from jobfinch.auth.dependencies import CurrentToken, CurrentUser

router = APIRouter(prefix="/me", tags=["account"])


@router.get("")
def get_account(token: CurrentToken) -> Account:
    return Account.model_validate(token.user)


@router.patch("")
def update_account(body: AccountUpdate, user: CurrentUser) -> Account:
    update_user(user, body)
    return Account.model_validate(user)
