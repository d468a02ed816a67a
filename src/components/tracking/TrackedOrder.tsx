import { type ReactElement, type ReactNode, useState } from 'react';

import type { Order } from '@/apis/orders';
import { NotificationsDeniedBanner } from '@/components/app/NotificationsDeniedBanner';
import { Screen } from '@/components/core';
import { getOrderPhase } from '@/components/orders/orderPhase';

import { ArrivalSheet } from './ArrivalSheet';
import { CancellationSheet } from './CancellationSheet';
import { CustomerReceipt } from './CustomerReceipt';
import { EarlierOrderSheet } from './EarlierOrderSheet';
import { EtaCard } from './EtaCard';
import { MissingItemsBanner } from './MissingItemsBanner';
import { OrderTimeline } from './OrderTimeline';
import { ParkedVehicleCard } from './ParkedVehicleCard';
import { ParkingNoteSheet } from './ParkingNoteSheet';
import { StatusHero } from './StatusHero';
import { StoppingPointCard } from './StoppingPointCard';
import { TrackingFooter } from './TrackingFooter';
import { TrackingHeader } from './TrackingHeader';
import { useStatusAnnouncement } from './useStatusAnnouncement';
import { WaitingHero } from './WaitingHero';

interface TrackedOrderProps {
  order: Order;
  offlineBanner: ReactNode;
  onRefresh: () => Promise<unknown>;
}

export function TrackedOrder({ order, offlineBanner, onRefresh }: TrackedOrderProps): ReactElement {
  const [openSheet, setOpenSheet] = useState<'arrival' | 'cancellation' | 'note' | null>(null);
  const phase = getOrderPhase(order);
  const isWaitingOutside = phase === 'arrived';
  const closeSheet = (): void => setOpenSheet(null);
  useStatusAnnouncement(order);

  return (
    <>
      <Screen
        // A new scroll view starts at the top, where the number and the outcome are.
        key={`${order.isActive}-${isWaitingOutside}`}
        header={<TrackingHeader order={order} />}
        footer={
          <TrackingFooter
            order={order}
            onArrive={() => setOpenSheet('arrival')}
            onCancel={() => setOpenSheet('cancellation')}
          />
        }
        onRefresh={onRefresh}
      >
        {offlineBanner}
        {isWaitingOutside ? <WaitingHero order={order} /> : <StatusHero order={order} />}
        {isWaitingOutside && (
          <ParkedVehicleCard order={order} onEditNote={() => setOpenSheet('note')} />
        )}
        {order.isActive && <MissingItemsBanner order={order} />}
        <OrderTimeline order={order} />
        {(phase === 'accepted' || phase === 'ready') && <EtaCard order={order} />}
        {order.isActive && !isWaitingOutside && <NotificationsDeniedBanner />}
        {order.isActive && <StoppingPointCard shop={order.shop} />}
        <CustomerReceipt order={order} />
        {!order.isActive && <StoppingPointCard shop={order.shop} />}
      </Screen>
      <EarlierOrderSheet />
      <ArrivalSheet
        order={order}
        visible={openSheet === 'arrival' && phase === 'ready'}
        onClose={closeSheet}
      />
      <CancellationSheet
        order={order}
        visible={openSheet === 'cancellation' && phase === 'submitted'}
        onClose={closeSheet}
      />
      <ParkingNoteSheet
        order={order}
        visible={openSheet === 'note' && isWaitingOutside}
        onClose={closeSheet}
      />
    </>
  );
}
