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
    max_examples=60,
    stateful_step_count=12,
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
    [GatewayFault.LOST_RESPONSE, None, GatewayFault.LOST_REQUEST, GatewayFault.DECLINE]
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

    def set_gateway_fault(self, fault):
        self.gateway.faults = {"authorise": fault, "capture": fault, "release": fault}

    @initialize(target=orders)
    def place_first_order(self):
        return self.send_placement(CARD_PAYMENT).json()

    @rule(
        target=orders,
        payment=st.sampled_from([CARD_PAYMENT, {}]),
        idempotency_key=st.sampled_from("abcde"),
        fault=faults,
    )
    def place_order(self, payment, idempotency_key, fault):
        self.set_gateway_fault(fault)
        response = self.send_placement(payment, idempotency_key)
        assert response.status_code in (201, 402, 409)
        return response.json() if response.is_success else multiple()

    @rule(order=orders, role=roles, action=st.sampled_from(list(TRANSITIONS)), fault=faults)
    def send_any_action(self, order, role, action, fault):
        self.set_gateway_fault(fault)
        self.check_action(order, role, action)

    @rule(order=orders, fault=faults)
    def advance_order(self, order, fault):
        self.set_gateway_fault(fault)
        action = NEXT_ACTIONS.get(self.read_order(order)["status"], "handover")
        self.check_action(order, TRANSITIONS[action][0], action)

    @rule(order=orders, accepted_qty=st.sampled_from([1, 2]), fault=faults)
    def accept_quantity(self, order, accepted_qty, fault):
        self.set_gateway_fault(fault)
        lines = [{"lineId": order["lines"][0]["id"], "acceptedQty": accepted_qty}]
        self.check_action(order, "merchant", "accept", lines=lines)

    @rule(order=orders, action=st.sampled_from(["cancel", "refuse"]), fault=faults)
    def end_order(self, order, action, fault):
        self.set_gateway_fault(fault)
        self.check_action(order, TRANSITIONS[action][0], action)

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
        fault=faults,
    )
    def terminate_order(self, order, role, reason, refund, fault):
        self.set_gateway_fault(fault)
        fields = {"reason": reason, "refund": refund, "paymentCollected": True}
        status = self.read_order(order)["status"]
        response = self.wait_for(post_action(self.clients[role], order, "terminate", **fields))
        assert response.status_code in (200, 409, 422)
        assert self.read_order(order)["status"] == status

    @rule(seconds=st.sampled_from([10, 60, 900]), should_run_jobs=st.booleans(), fault=faults)
    def advance_clock(self, seconds, should_run_jobs, fault):
        self.set_gateway_fault(fault)
        self.clock.advance(timedelta(seconds=seconds))
        if should_run_jobs:
            self.wait_for(self.run_jobs())

    def teardown(self):
        self.advance_clock(60, should_run_jobs=True, fault=None)
        assert self.wait_for(find_payment_violations(self.session, self.gateway)) == []


async def test_orders_and_ledger_agree_once_jobs_have_run(
    factory, create_client, stand_ins, run_jobs, session
):
    event_loop = asyncio.get_running_loop()

    @seed(SEED)
    def create_machine():
        return OrderMachine(event_loop, factory, create_client, stand_ins, run_jobs, session)

    await asyncio.to_thread(run_state_machine_as_test, create_machine, settings=SETTINGS)
