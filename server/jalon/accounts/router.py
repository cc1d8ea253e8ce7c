from fastapi import APIRouter, BackgroundTasks

from jalon.accounts.schemas import Account
from jalon.accounts.service import erase_account
from jalon.auth.dependencies import CurrentUser
from jalon.resources import ResourcesDep, SessionDep

router = APIRouter(tags=["account"])


@router.get("/account")
async def get_account(user: CurrentUser) -> Account:
    return Account(id=user.id, email=user.email, role=user.role)


@router.delete("/account", status_code=204)
async def delete_account(
    user: CurrentUser, session: SessionDep, resources: ResourcesDep, background: BackgroundTasks
) -> None:
    await erase_account(session, user.id)
    # The pull that this signal causes tells the user's other devices to erase.
    background.add_task(resources.signals.notify_users, [user.id], "records_changed")
