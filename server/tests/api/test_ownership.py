from tests.support.operations import PRIVATE_OPERATIONS

# Records that belong to no account. Any other id counts as private.
SHARED_ID_NAMES = {"challenge_id", "package_id", "pharmacy_id", "provider_id"}
OPERATIONS_BY_CASE = {
    (operation.name, id_name): operation
    for operation in PRIVATE_OPERATIONS
    for id_name in operation.list_id_names()
    if id_name not in SHARED_ID_NAMES
}


def test_cases_cover_path_query_and_body_ids():
    expected_cases = {("get_booking", "booking_id"), ("list_bookings", "member_id"), ("log_dose", "schedule_id")}

    assert OPERATIONS_BY_CASE.keys() >= expected_cases


async def test_every_id_of_another_account_is_not_found(account, create_account, add_records):
    """test_query_counts.py shows that the same requests succeed with the account's own ids."""
    distant_account = await create_account(city="Leh", pincode="194101")
    own_ids = await add_records(account)
    foreign_ids = await add_records(distant_account) | {"to_user_id": distant_account.user_id}

    statuses = {}
    for (operation_name, id_name), operation in OPERATIONS_BY_CASE.items():
        response = await operation.send_request(account.client, own_ids | {id_name: foreign_ids[id_name]})
        statuses[operation_name, id_name] = response.status_code

    assert statuses == dict.fromkeys(OPERATIONS_BY_CASE, 404)
