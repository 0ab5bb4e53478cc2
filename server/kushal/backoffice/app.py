from fastapi import FastAPI


def mount_backoffice(app: FastAPI) -> None:
    pass
