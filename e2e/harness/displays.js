const DISPLAYS = {
  small: { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
  phone: { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  tablet: { viewport: { width: 820, height: 1180 }, insets: { top: 24, bottom: 20 } }
};
DISPLAYS.largeText = { ...DISPLAYS.phone, fontScale: 2 };
DISPLAYS.smallLargeText = { ...DISPLAYS.small, fontScale: 2 };

const PHONE_CONTEXT_OPTIONS = {
  viewport: DISPLAYS.phone.viewport,
  deviceScaleFactor: 2,
  hasTouch: true,
  isMobile: true,
  locale: "en-US",
  timezoneId: "UTC"
};

const cdpSessions = new WeakMap();

/** Returns one session per page, because an override lasts only as long as its session. */
function getCdpSession(page) {
  if (!cdpSessions.has(page)) {
    cdpSessions.set(page, page.context().newCDPSession(page));
  }
  return cdpSessions.get(page);
}

/** Gives `page` the size and the safe-area insets of an entry of DISPLAYS. */
async function emulateDisplay(page, { viewport, insets }) {
  await page.setViewportSize(viewport);
  await (await getCdpSession(page)).send("Emulation.setSafeAreaInsetsOverride", { insets });
}

module.exports = { DISPLAYS, PHONE_CONTEXT_OPTIONS, emulateDisplay, getCdpSession };
