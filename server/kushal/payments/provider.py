"""The interface that an operator implements for their card processor."""

from dataclasses import dataclass
from enum import StrEnum
from typing import Protocol


class PaymentState(StrEnum):
    PENDING = "pending"
    CAPTURED = "captured"
    FAILED = "failed"


@dataclass(frozen=True)
class CheckoutOrder:
    order_id: str
    checkout_url: str


class PaymentProviderError(Exception):
    """The processor gave no definite answer. The call is repeated later."""


class PaymentProvider(Protocol):
    async def create_order(self, *, reference: str, amount_paise: int, return_url: str) -> CheckoutOrder:
        """Create a hosted checkout that redirects to `return_url` when it ends, whatever the result."""

    async def verify(self, *, order_id: str) -> PaymentState:
        """Return the state of `order_id`. FAILED is final: return it only if the order can no longer be paid."""

    async def refund(self, *, order_id: str, amount_paise: int, idempotency_key: str) -> None:
        """Refund `order_id`. Calls with the same `idempotency_key` must move money once."""
