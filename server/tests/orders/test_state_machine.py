"""Random sequences of actors, transitions, clock advances and gateway faults."""

import asyncio
from datetime import timedelta

from hypothesis import HealthCheck, seed, settings
from hypothesis import strategies as st
from hypothesis.stateful import (
    Bundle,
    RuleBasedStateMachine,
    initialize,
    multiple,
    rule,
    run_state_machine_as_test,
)

from tests.fakes.payment_gateway import GatewayFault
from tests.support.consistency import find_payment_violations
from tests.support.orders import (
    CARD_PAYMENT,
    VEHICLE,
    build_order_body,
    get_order,
    post_action,
    post_order,
)

SEED = 20270110
SETTINGS = settings(
    max_examples=25,
    stateful_step_count=30,
    deadline=None,
    database=None,
    suppress_health_check=[HealthCheck.too_slow],
)

# The specification's table, written again so that the test does not share the server's copy.
# action: (role, status before, status after, body)
TRANSITIONS = {
    "accept": ("merchant", "submitted", "accepted", {}),
    "refuse": ("merchant", "submitted", "refused", {"reason": "Out of stock"}),
    "cancel": ("customer", "submitted", "cancelled", {}),
    "ready": ("merchant", "accepted", "ready", {}),
    "arrive": ("customer", "ready", "arrived", {"vehicle": VEHICLE}),
    "handover": ("merchant", "arrived", "handed_over", {"paymentCollected": True}),
}
NEXT_ACTIONS = {"submitted": "accept", "accepted": "ready", "ready": "arrive"}

roles = st.sampled_from(["customer", "merchant", "operator"])
faults = st.sampled_from(
    [None, GatewayFault.DECLINE, GatewayFault.LOST_REQUEST, GatewayFault.LOST_RESPONSE]
)


class OrderMachine(RuleBasedStateMachine):
    """Runs in a thread, since Hypothesis is synchronous, and calls into the test's event loop."""

    orders = Bundle("orders")

    def __init__(self, event_loop, factory, create_client, stand_ins, run_jobs, session):
        super().__init__()
        self.event_loop = event_loop
        self.gateway = stand_ins.payment_gateway
        self.clock = stand_ins.clock
        self.run_jobs = run_jobs
        self.session = session
        shop = self.wait_for(factory.create_shop())
        self.item = self.wait_for(factory.create_item(self.wait_for(factory.create_category(shop))))
        users = [
            factory.create_user(),
            factory.create_merchant(shop),
            factory.create_user("operator"),
        ]
        self.clients = {
            user.role: self.wait_for(create_client(user)) for user in map(self.wait_for, users)
        }

    def wait_for(self, coroutine):
        return asyncio.run_coroutine_threadsafe(coroutine, self.event_loop).result()

    def read_order(self, order):
        return self.wait_for(get_order(self.clients["merchant"], order))

    def send_placement(self, payment, idempotency_key=None):
        body = build_order_body((self.item, 2), allowMissingItems=True, **payment)
        return self.wait_for(post_order(self.clients["customer"], body, idempotency_key))

    @initialize(target=orders)
    def place_first_order(self):
        return self.send_placement(CARD_PAYMENT).json()

    @rule(target=orders, payment=st.sampled_from([CARD_PAYMENT, {}]), key=st.sampled_from("abcde"))
    def place_order(self, payment, key):
        response = self.send_placement(payment, key)
        assert response.status_code in (201, 402, 409)
        return response.json() if response.is_success else multiple()

    @rule(order=orders, role=roles, action=st.sampled_from(list(TRANSITIONS)))
    def send_any_action(self, order, role, action):
        self.check_action(order, role, action)

    @rule(order=orders, action=st.sampled_from(["cancel", "refuse"]))
    def end_order(self, order, action):
        self.check_action(order, TRANSITIONS[action][0], action)

    @rule(order=orders)
    def advance_order(self, order):
        action = NEXT_ACTIONS.get(self.read_order(order)["status"], "handover")
        self.check_action(order, TRANSITIONS[action][0], action)

    @rule(order=orders)
    def accept_one_item(self, order):
        lines = [{"lineId": order["lines"][0]["id"], "acceptedQty": 1}]
        self.check_action(order, "merchant", "accept", lines=lines)

    def check_action(self, order, role, action, **fields):
        allowed_role, previous_status, next_status, body = TRANSITIONS[action]
        before = self.read_order(order)
        response = self.wait_for(post_action(self.clients[role], order, action, **body, **fields))
        after = self.read_order(order)

        if role != allowed_role:
            assert (response.status_code, after) == (403, before)
        elif before["status"] != previous_status or before["terminatedAt"]:
            assert response.status_code in (200, 409)
            assert after["status"] == before["status"]
        elif action == "accept" and not response.is_success:
            outcome = (response.status_code, after["status"])
            assert outcome in [(402, "submitted"), (503, "submitted"), (409, "expired")]
        else:
            assert (response.status_code, after["status"]) == (200, next_status)

    @rule(
        order=orders,
        role=st.sampled_from(["merchant", "operator"]),
        reason=st.sampled_from(["cannot_fulfil", "no_show", "collected_inside"]),
        refund=st.booleans(),
    )
    def terminate_order(self, order, role, reason, refund):
        fields = {"reason": reason, "refund": refund, "paymentCollected": True}
        status = self.read_order(order)["status"]
        response = self.wait_for(post_action(self.clients[role], order, "terminate", **fields))
        assert response.status_code in (200, 409, 422)
        assert self.read_order(order)["status"] == status

    @rule(authorise=faults, capture=faults, release=faults)
    def set_gateway_faults(self, authorise, capture, release):
        self.gateway.faults = {"authorise": authorise, "capture": capture, "release": release}

    @rule(seconds=st.sampled_from([10, 60, 900]), should_run_jobs=st.booleans())
    def advance_clock(self, seconds, should_run_jobs):
        self.clock.advance(timedelta(seconds=seconds))
        if should_run_jobs:
            self.wait_for(self.run_jobs())

    @rule()
    def check_ledger_after_recovery(self):
        self.gateway.faults.clear()
        self.advance_clock(60, should_run_jobs=True)
        assert self.wait_for(find_payment_violations(self.session, self.gateway)) == []

    def teardown(self):
        self.check_ledger_after_recovery()


async def test_orders_and_ledger_agree_once_jobs_have_run(
    factory, create_client, stand_ins, run_jobs, session
):
    event_loop = asyncio.get_running_loop()

    @seed(SEED)
    def create_machine():
        return OrderMachine(event_loop, factory, create_client, stand_ins, run_jobs, session)

    await asyncio.to_thread(run_state_machine_as_test, create_machine, settings=SETTINGS)
