from fastapi import APIRouter
from fastapi.responses import PlainTextResponse

router = APIRouter(include_in_schema=False)


@router.api_route("/payments/return", methods=["GET", "POST"])
async def finish_checkout() -> PlainTextResponse:
    """The processor redirects here. The app closes its web view on this URL and asks the server to verify."""
    return PlainTextResponse("Returning to Kushal…")
