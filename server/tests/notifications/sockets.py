from channels.testing import WebsocketCommunicator

from config.asgi import application

TIMEOUT_SECONDS = 10


class SocketClient(WebsocketCommunicator):
    def __init__(self, path="/ws"):
        super().__init__(application, path)

    async def receive_event(self):
        return await self.receive_json_from(TIMEOUT_SECONDS)

    async def send_request(self, message):
        await self.send_json_to(message)
        return await self.receive_event()

    async def subscribe_to_fair(self, fair_id):
        return await self.send_request({"type": "subscribe", "fairId": str(fair_id)})

    async def receive_close_code(self):
        return (await self.receive_output(TIMEOUT_SECONDS))["code"]
