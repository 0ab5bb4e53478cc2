def build_profile(**overrides):
    return {
        "name": "Asha Kulkarni",
        "dob": "1984-03-14",
        "sex": "female",
        "city": "Pune",
        "pincode": "411038",
    } | overrides


def build_member(**overrides):
    return {"name": "Madhav Deshpande", "dob": "1954-08-02", "sex": "male", "relation": "parent"} | overrides


def build_address(**overrides):
    return {"line": "14 Mayur Colony", "pincode": "411038"} | overrides


async def create_member(client, **overrides):
    response = await client.post("/members", json=build_member(**overrides))
    return response.raise_for_status().json()


async def create_address(client, **overrides):
    response = await client.post("/addresses", json=build_address(**overrides))
    return response.raise_for_status().json()
