import importlib
import os
import pkgutil

from alembic import context
from sqlalchemy import NullPool, create_engine
from sqlalchemy.exc import OperationalError
from sqlmodel import SQLModel

import echotop
from echotop.core.database import build_driver_url
from echotop.core.errors import DatabaseUnavailableError

# Importing a feature's `models` module registers its tables in SQLModel.metadata.
for module in pkgutil.walk_packages(echotop.__path__, "echotop."):
    if module.name.endswith(".models"):
        importlib.import_module(module.name)

database_url = context.config.attributes.get("database_url") or os.environ.get("DATABASE_URL")
if not database_url:
    raise SystemExit("DATABASE_URL is not set")

try:
    connection = create_engine(build_driver_url(database_url), poolclass=NullPool).connect()
except OperationalError as error:
    raise SystemExit(f"{DatabaseUnavailableError()}: {error.orig}") from None

with connection:
    context.configure(connection=connection, target_metadata=SQLModel.metadata)
    with context.begin_transaction():
        context.run_migrations()
