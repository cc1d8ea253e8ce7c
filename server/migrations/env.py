from importlib import import_module

from alembic import context
from sqlalchemy import NullPool, create_engine

from jalon.models import Base
from jalon.settings import DatabaseSettings

# Between them, the API's routers import every table.
import_module("jalon.main")

engine = create_engine(DatabaseSettings().database_url, poolclass=NullPool)
with engine.connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()
