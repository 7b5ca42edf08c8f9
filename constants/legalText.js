// Keep these texts in step with what the app and the server do.
import { RECENTLY_DELETED_DAYS } from "./limits";

export const PRIVACY_CONTENT = {
  title: "Privacy",
  summary: "Your diary is yours.\nNo feed, no ads, no tracking.",
  sections: [
    {
      heading: "What we keep",
      paragraphs: [
        "Your email address, your membership dates, two settings and your diary: stamps, captions, postmarks, albums, walls, scrapbooks and your mark.",
        "Your diary lives on this phone and on the Stamplet server, so that it reaches your other devices. It is encrypted on its way there, but not end to end: the people who run the server could technically read it. No other user can.",
        "To slow down anyone guessing sign-in codes, the server briefly counts attempts by email address and network address."
      ]
    },
    {
      heading: "Your photos",
      paragraphs: [
        "Stamplet sees only the photos you take or pick, and never looks through your library. It keeps the square you cropped, without the original’s location tags or camera details."
      ]
    },
    {
      heading: "Your location",
      paragraphs: [
        "If City on postmarks is on, your approximate position is matched to a list of cities stored in the app. The position never leaves your phone. Only the city’s name is saved with the stamp."
      ]
    },
    {
      heading: "What we don’t do",
      paragraphs: [
        "Stamplet has no advertising and no analytics, and sells nothing about you. We email you only sign-in codes. Reminders are scheduled on your phone, and the app lock never sees your face or fingerprint."
      ]
    },
    {
      heading: "Leaving",
      paragraphs: [
        `A deleted stamp waits in Recently deleted for ${RECENTLY_DELETED_DAYS} days and is then erased. You can export your whole diary at any time.`,
        "Signing out keeps your diary on this phone. Deleting your account erases it from the server and from this phone. Your other devices are signed out, and keep their copy until you remove Stamplet from them."
      ]
    }
  ]
};

export const TERMS_CONTENT = {
  title: "Terms",
  summary: "What you make stays yours, member or not.",
  sections: [
    {
      heading: "Your account",
      paragraphs: [
        "You sign in with a code sent to your email address. Anyone who can read that inbox can open your diary, so keep it safe."
      ]
    },
    {
      heading: "Your diary",
      paragraphs: [
        "Your photos and words belong to you. You allow us to store them and deliver them to your devices, and nothing else. Add only photos that you have the right to keep.",
        "An account holds up to 50,000 photos."
      ]
    },
    {
      heading: "Membership",
      paragraphs: [
        "Making and editing stamps, albums, walls and scrapbooks needs a trial or a membership. Each account gets one free 7-day trial, which simply ends: nothing renews by itself.",
        "Stamplet can’t take payments yet and never asks for a card. Paid memberships are granted by the people who run the service.",
        "When a membership ends, nothing is deleted. You can still browse, sync, share and export everything."
      ]
    },
    {
      heading: "The service",
      paragraphs: [
        "Your diary works offline. We do our best to keep sync running, but can’t promise that it is never interrupted, so export a copy now and then.",
        "You can delete your account in Settings at any time. That can’t be undone."
      ]
    }
  ]
};

export const CREDITS_CONTENT = {
  title: "Credits",
  summary: "With thanks to these makers.",
  sections: [
    {
      heading: "Photographs",
      paragraphs: [
        "“friends”, “picosdeeuropa” and “sunset” by Aitzol Berasategi, and “Picture 0B” by Trevor “Freespace”, under CC BY 4.0.",
        "“seeding” by Clemens Engelhardt, under CC0 1.0.",
        "All come from the Lomiri wallpapers, cropped and resized."
      ]
    },
    {
      heading: "Cities",
      paragraphs: [
        "Postmark cities come from GeoNames (geonames.org), under CC BY 4.0, reduced to the larger places."
      ]
    },
    {
      heading: "Type",
      paragraphs: [
        "Inter by the Inter Project Authors and Fraunces by the Fraunces Project Authors, under the SIL Open Font License 1.1."
      ]
    },
    { heading: "Icons", paragraphs: ["Lucide (lucide.dev), under the ISC License."] },
    {
      heading: "Licenses",
      paragraphs: [
        "CC BY 4.0: creativecommons.org/licenses/by/4.0",
        "CC0 1.0: creativecommons.org/publicdomain/zero/1.0"
      ]
    }
  ]
};
