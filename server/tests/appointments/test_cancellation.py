async def test_cancelled_slot_can_be_requested_again(client, appointment, appointment_request):
    await client.post(f"/appointments/{appointment['id']}/cancel")

    response = await client.post("/appointments", json=appointment_request)

    assert response.json()["state"] == "requested"


async def test_cancelling_twice_succeeds(client, appointment):
    await client.post(f"/appointments/{appointment['id']}/cancel")

    response = await client.post(f"/appointments/{appointment['id']}/cancel")

    assert response.json()["state"] == "cancelled"
