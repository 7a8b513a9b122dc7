"""Usage: database.py create|drop. Creates the database at DATABASE_URL if missing, or drops it."""

import os
import sys

import psycopg
from psycopg import sql
from psycopg.conninfo import conninfo_to_dict

DATABASE_URL = os.environ["DATABASE_URL"]
CONNECT_TIMEOUT_SECONDS = 5


def execute_statement(template: str) -> None:
    database_name = str(conninfo_to_dict(DATABASE_URL).get("dbname", ""))
    with psycopg.connect(
        DATABASE_URL, dbname="postgres", autocommit=True, connect_timeout=CONNECT_TIMEOUT_SECONDS
    ) as connection:
        connection.execute(sql.SQL(template).format(sql.Identifier(database_name)))


def create_database() -> None:
    try:
        psycopg.connect(DATABASE_URL, connect_timeout=CONNECT_TIMEOUT_SECONDS).close()
    except psycopg.OperationalError:
        execute_statement("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")


def drop_database() -> None:
    execute_statement("DROP DATABASE IF EXISTS {} WITH (FORCE)")


if __name__ == "__main__":
    try:
        {"create": create_database, "drop": drop_database}[sys.argv[1]]()
    except psycopg.Error as error:
        sys.exit(
            f"Cannot use PostgreSQL: {str(error).splitlines()[0]}\n"
            "Start it, or set DATABASE_URL to postgres://USER:PASSWORD@HOST:PORT/NAME "
            "with a user that may create databases."
        )
