from fastapi import APIRouter, Response

from kushal.auth import codes, tokens
from kushal.auth.dependencies import IdentityDep, UserIdDep
from kushal.auth.errors import CodeIncorrectError
from kushal.auth.schemas import CodeRequest, CodeResponse, TokenResponse, VerifyRequest
from kushal.auth.users import get_or_create_user
from kushal.core.dependencies import ClientIpDep, NowDep, SessionDep, SettingsDep, limit_concurrency
from kushal.core.error_responses import build_error_response
from kushal.core.runtime import ExternalService
from kushal.core.sms import SmsDeliveryError

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/code", dependencies=[limit_concurrency(ExternalService.SMS_GATEWAY, refusal_type=SmsDeliveryError)])
async def request_code(
    body: CodeRequest, session: SessionDep, settings: SettingsDep, client_ip: ClientIpDep, now: NowDep
) -> CodeResponse:
    await codes.send_sign_in_code(session, settings=settings, phone=body.phone, client_ip=client_ip, now=now)
    return CodeResponse(phone=body.phone, resend_delay_seconds=codes.RESEND_DELAY.seconds)


@router.post("/verify", response_model=TokenResponse)
async def verify_code(
    body: VerifyRequest, session: SessionDep, settings: SettingsDep, now: NowDep
) -> TokenResponse | Response:
    if not await codes.consume_sign_in_code(session, settings=settings, phone=body.phone, code=body.code, now=now):
        return build_error_response(CodeIncorrectError())
    user = await get_or_create_user(session, phone=body.phone, now=now)
    token = tokens.issue_token(session, settings=settings, user_id=user.id, now=now)
    return TokenResponse(token=token, user_id=user.id)


@router.post("/sign-out", status_code=204)
async def sign_out(session: SessionDep, identity: IdentityDep) -> None:
    await tokens.revoke_token(session, token_id=identity.token_id)


@router.post("/sign-out-all", status_code=204)
async def sign_out_all_devices(session: SessionDep, user_id: UserIdDep) -> None:
    await tokens.revoke_all_tokens(session, user_id=user_id)
