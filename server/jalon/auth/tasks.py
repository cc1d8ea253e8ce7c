from jalon.auth.service import purge_expired_sign_ins
from jalon.resources import Resources
from jalon.worker import app, run_with_resources


@app.task(name="auth.purge_expired")
def purge_expired() -> None:
    async def run_purge(resources: Resources) -> None:
        async with resources.session_factory() as session:
            await purge_expired_sign_ins(session)

    run_with_resources(run_purge)
