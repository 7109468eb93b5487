import { transit_realtime as realtime } from 'gtfs-realtime-bindings';

export type AlertSpec = realtime.IAlert & { id?: string; isDeleted?: boolean };

export const said = (text: string) => ({ translation: [{ text }] });

/** A GTFS-Realtime message. An alert is headed "Works" unless it says otherwise. */
export const encode = (alerts: AlertSpec[]) =>
  realtime.FeedMessage.encode({
    header: { gtfsRealtimeVersion: '2.0' },
    entity: alerts.map(({ id = 'a', isDeleted, ...alert }) => ({
      id,
      isDeleted,
      alert: { headerText: said('Works'), ...alert },
    })),
  }).finish();
