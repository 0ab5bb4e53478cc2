"""An in-memory card processor with a hosted card page."""

from dataclasses import dataclass
from pathlib import Path
from typing import Annotated
from uuid import uuid4

from fastapi import APIRouter, Form, Request, Response
from fastapi.responses import RedirectResponse
from fastapi.templating import Jinja2Templates

from kushal.core.errors import NotFoundError
from kushal.core.money import format_rupees
from kushal.payments.provider import CheckoutOrder, PaymentProviderError, PaymentState

TEST_CARD_NUMBER = "4111 1111 1111 1111"

templates = Jinja2Templates(directory=Path(__file__).parent)


@dataclass
class FakeOrder:
    amount_paise: int
    return_url: str
    state: PaymentState = PaymentState.PENDING


def _extract_digits(text: str) -> str:
    return "".join(filter(str.isdigit, text))


class FakePaymentProvider:
    def __init__(self, base_url: str) -> None:
        self.base_url = base_url
        self.is_reachable = True
        self.orders: dict[str, FakeOrder] = {}
        self.refunded_paise_by_key: dict[str, int] = {}

    def _require_reachable(self) -> None:
        if not self.is_reachable:
            raise PaymentProviderError("is_reachable is False")

    async def create_order(self, *, reference: str, amount_paise: int, return_url: str) -> CheckoutOrder:
        self._require_reachable()
        order_id = uuid4().hex
        self.orders[order_id] = FakeOrder(amount_paise=amount_paise, return_url=return_url)
        return CheckoutOrder(order_id=order_id, checkout_url=f"{self.base_url}/checkout/{order_id}")

    async def verify(self, *, order_id: str) -> PaymentState:
        self._require_reachable()
        # An order is unknown after a restart, and can then no longer be paid.
        return self.orders[order_id].state if order_id in self.orders else PaymentState.FAILED

    async def refund(self, *, order_id: str, amount_paise: int, idempotency_key: str) -> None:
        self._require_reachable()
        self.refunded_paise_by_key[idempotency_key] = amount_paise

    def _get_order(self, order_id: str) -> FakeOrder:
        if order_id not in self.orders:
            raise NotFoundError
        return self.orders[order_id]

    def create_router(self) -> APIRouter:
        router = APIRouter(prefix="/checkout", include_in_schema=False)

        @router.get("/{order_id}")
        async def show_card_page(order_id: str, request: Request) -> Response:
            amount = format_rupees(self._get_order(order_id).amount_paise)
            return templates.TemplateResponse(
                request, "card_page.html", {"amount": amount, "test_card_number": TEST_CARD_NUMBER}
            )

        @router.post("/{order_id}")
        async def submit_card(order_id: str, card_number: Annotated[str, Form(alias="cardNumber")]) -> Response:
            order = self._get_order(order_id)
            if order.state is PaymentState.PENDING:
                is_test_card = _extract_digits(card_number) == _extract_digits(TEST_CARD_NUMBER)
                order.state = PaymentState.CAPTURED if is_test_card else PaymentState.FAILED
            return RedirectResponse(order.return_url, status_code=303)

        return router
