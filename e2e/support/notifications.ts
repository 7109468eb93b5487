import type { Page } from '@playwright/test';

declare global {
  var shownNotifications: { title: string; at: number }[];
}

/** A headless browser has no notification centre, so this stands in for it. */
export const fakeNotifications = (
  page: Page,
  permission: NotificationPermission,
) =>
  page.addInitScript((answer) => {
    globalThis.shownNotifications = [];
    Object.defineProperty(Notification, 'permission', { value: answer });
    Notification.requestPermission = async () => answer;
    ServiceWorkerRegistration.prototype.showNotification = async (title) => {
      shownNotifications.push({ title, at: Date.now() });
    };
  }, permission);
