"""Customers and staff who repeat each request until a worker gives a definite answer."""

import asyncio
from collections import Counter
from dataclasses import dataclass, field
from random import Random

import httpx

from auvolant.catalogue.models import Item
from tests.support.orders import CARD_PAYMENT, VEHICLE, build_order_body

RETRY_DELAY_SECONDS = 0.2
REQUEST_DEADLINE_SECONDS = 180

ACCEPT = ("merchant", "accept", None)
READY = ("merchant", "ready", None)
ARRIVE = ("customer", "arrive", {"vehicle": VEHICLE})
HANDOVER = ("merchant", "handover", {"paymentCollected": True})
CANCEL = ("customer", "cancel", None)
REFUSE = ("merchant", "refuse", {"reason": "Out of stock"})
TERMINATE = ("merchant", "terminate", {"reason": "cannot_fulfil"})

# (weight, steps). The actions of one step are sent at the same time.
SCENARIOS = [
    (8, [[ACCEPT], [READY], [ARRIVE], [HANDOVER]]),
    (1, [[ACCEPT], [READY], [ARRIVE]]),
    (1, [[ACCEPT], [READY]]),
    (1, [[ACCEPT, ACCEPT]]),
    (2, [[ACCEPT, CANCEL]]),
    (2, [[ACCEPT], [TERMINATE]]),
    (2, [[REFUSE]]),
    (2, [[CANCEL]]),
    (1, []),
]


@dataclass(frozen=True)
class Participants:
    item: Item
    tokens_by_role: dict[str, str]


@dataclass
class Traffic:
    client: httpx.AsyncClient
    worker_urls: list[str]
    seed: int
    counts: Counter
    # Every order that a response showed, by idempotency key.
    responses_by_key: dict[str, list[dict]] = field(default_factory=dict)
    is_finished: bool = False
    progress: asyncio.Condition = field(default_factory=asyncio.Condition)

    async def wait_for_orders(self, order_count):
        """Return once `order_count` more orders are placed, or the traffic has finished."""
        target_count = len(self.responses_by_key) + order_count
        async with self.progress:
            await self.progress.wait_for(
                lambda: self.is_finished or len(self.responses_by_key) >= target_count
            )

    async def report_progress(self):
        async with self.progress:
            self.progress.notify_all()

    async def send_request(self, random, token, method, path, body, headers=None):
        headers = {"Authorization": f"Bearer {token}", **(headers or {})}
        async with asyncio.timeout(REQUEST_DEADLINE_SECONDS):
            while True:
                url = random.choice(self.worker_urls) + path
                try:
                    response = await self.client.request(method, url, json=body, headers=headers)
                except httpx.TransportError:
                    self.counts["requests without a response"] += 1
                else:
                    self.counts[f"responses with status {response.status_code}"] += 1
                    if response.status_code < 500 and response.status_code != 402:
                        return response
                await asyncio.sleep(RETRY_DELAY_SECONDS)

    async def place_order(self, random, participants, key):
        tokens = participants.tokens_by_role
        payment = CARD_PAYMENT if random.random() < 0.8 else {}
        body = build_order_body((participants.item, random.randint(1, 5)), **payment)
        while True:
            response = await self.send_request(
                random, tokens["customer"], "POST", "/orders", body, {"Idempotency-Key": key}
            )
            if response.json().get("code") != "shop_closed":
                return response.raise_for_status().json()
            # The shop paused itself after three expiries.
            shop_path = f"/shops/{body['shopId']}"
            response = await self.send_request(
                random, tokens["merchant"], "PATCH", shop_path, {"acceptingOrders": True}
            )
            response.raise_for_status()

    async def run_order(self, index, participants):
        key = f"order-{index}"
        random = Random(f"{self.seed}-{key}")
        weights, scenarios = zip(*SCENARIOS, strict=True)
        [steps] = random.choices(scenarios, weights)
        order = await self.place_order(random, participants, key)
        self.responses_by_key[key] = [order]
        await self.report_progress()

        async def send_action(role, action, body):
            token = participants.tokens_by_role[role]
            path = f"/orders/{order['id']}/{action}"
            response = await self.send_request(random, token, "POST", path, body)
            # 409 is a lost race or an expiry.
            if response.status_code != 409:
                self.responses_by_key[key].append(response.raise_for_status().json())

        for step in steps:
            await asyncio.gather(*(send_action(*action) for action in step))

    async def run_orders(self, order_count, all_participants):
        indexes = iter(range(order_count))

        async def run_remaining_orders(participants):
            for index in indexes:
                await self.run_order(index, participants)

        async with asyncio.TaskGroup() as task_group:
            for participants in all_participants:
                task_group.create_task(run_remaining_orders(participants))
        self.is_finished = True
        await self.report_progress()
