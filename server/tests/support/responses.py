def get_refusal(response):
    return response.status_code, response.json().get("errorCode")


async def list_items(client, path, **params):
    response = await client.get(path, params=params)
    return response.raise_for_status().json()["items"]


async def list_all_pages(client, path, **params):
    page = (await client.get(path, params=params)).raise_for_status().json()
    if page["nextCursor"] is None:
        return page["items"]
    return page["items"] + await list_all_pages(client, path, **params | {"cursor": page["nextCursor"]})
