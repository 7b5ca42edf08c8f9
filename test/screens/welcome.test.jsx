import { screen, waitFor } from "@testing-library/react-native";
import { redirectSystemPath } from "../../app/+native-intent";
import { addTestStamp, createTestDiary, openTestDiary } from "../helpers/diary";
import {
  findButton,
  findHeading,
  pressControl,
  relaunchApp,
  renderApp
} from "../helpers/renderApp";
import { createTestServices } from "../services/testServices";

const SIGN_IN_LABEL = "Sign in with email";

describe("Welcome", () => {
  test("takes a returning user straight to Today", async () => {
    const services = await createTestServices();
    services.server.signIn("sam@example.com", { onboardingDone: true });
    renderApp(services);

    await pressControl(SIGN_IN_LABEL);

    expect(await screen.findByRole("tab", { name: "Today", selected: true })).toBeOnTheScreen();
  });

  test("explains a failed sign-in", async () => {
    const services = await createTestServices();
    services.signInFlow.authorize.mockRejectedValue(new Error("Network request failed"));
    renderApp(services);

    await pressControl(SIGN_IN_LABEL);

    expect(await screen.findByText(/We couldn’t sign you in/)).toBeOnTheScreen();
  });

  test("shows no error when the user closes the sign-in page", async () => {
    const services = await createTestServices();
    services.signInFlow.authorize.mockResolvedValue(null);
    renderApp(services);

    await pressControl(SIGN_IN_LABEL);

    expect(screen.getByRole("button", { name: SIGN_IN_LABEL })).not.toBeBusy();
    expect(screen.queryByText(/We couldn’t sign you in/)).toBeNull();
  });

  test("says that the stamps are safe after a refused token", async () => {
    const { services } = await createTestDiary();
    services.server.configure({ isUnauthorized: true });

    renderApp(services);

    expect(await screen.findByText(/Your session ended. Your stamps are safe/)).toBeOnTheScreen();
  });

  test("shows and uploads nothing of the first account for a second one", async () => {
    const diary = await createTestDiary();
    const { services } = diary;
    await addTestStamp(diary, { caption: "Rainy walk" });
    await openTestDiary(
      services,
      services.server.signIn("alex@example.com", { onboardingDone: true })
    );

    renderApp(services, "/collection");

    expect(await screen.findByText("No stamps yet")).toBeOnTheScreen();
    expect(services.server.getAccount("alex@example.com").recordStore.listRecords()).toEqual([]);
  });
});

describe("the sign-in redirect", () => {
  test.each(["stamplet://sign-in?code=a&state=b", "exp://192.0.2.1:8081/--/sign-in?code=a"])(
    "does not navigate a running app for %s",
    (path) => expect(redirectSystemPath({ path, initial: false })).toBeNull()
  );

  test("leaves other links unchanged", () => {
    const path = "stamplet://search?query=/sign-in";

    expect(redirectSystemPath({ path, initial: false })).toBe(path);
  });

  test("opens Welcome when it launches a signed-out app", async () => {
    renderApp(await createTestServices(), "/sign-in?code=a&state=b");

    expect(await findButton(SIGN_IN_LABEL)).toBeOnTheScreen();
  });

  test("opens Today when it launches a signed-in app", async () => {
    const { services } = await createTestDiary();

    renderApp(services, "/sign-in?code=a&state=b");

    expect(await screen.findByRole("tab", { name: "Today", selected: true })).toBeOnTheScreen();
  });
});

describe("an earlier diary of the same address", () => {
  /** Returns the services of a phone whose account was deleted elsewhere and created again. */
  async function createPhoneWithEarlierDiary() {
    const diary = await createTestDiary();
    const { services, user } = diary;
    await addTestStamp(diary, { caption: "Rainy walk" });
    const authorization = `Bearer ${await services.tokenStorage.getToken()}`;
    await services.server.sendRequest({ method: "DELETE", path: "/account", authorization });
    await openTestDiary(
      services,
      services.server.signIn(user.authSubject, { onboardingDone: true })
    );
    return services;
  }

  test("is added to the account, and its photo uploads", async () => {
    const services = await createPhoneWithEarlierDiary();
    renderApp(services);

    await pressControl("Add it to my account");

    await screen.findByRole("tab", { name: "Today" });
    const { recordStore } = services.server.getAccount("sam@example.com");
    await waitFor(() => expect(recordStore.countPhotos()).toBe(1));
  });

  test("is erased after a confirmation", async () => {
    const services = await createPhoneWithEarlierDiary();
    renderApp(services);

    await pressControl("Erase it");
    await pressControl("Erase diary");

    await screen.findByRole("tab", { name: "Today" });
    expect(services.photoStorage.files.size).toBe(0);
  });

  test("is offered after an unknown link", async () => {
    renderApp(await createPhoneWithEarlierDiary(), "/no/such/screen");

    await pressControl("Back to Stamplet");

    expect(await findHeading(/earlier diary/)).toBeOnTheScreen();
  });

  test("is offered again at the next launch when the user decides later", async () => {
    const services = await createPhoneWithEarlierDiary();
    renderApp(services);
    await pressControl("Decide later");
    await screen.findByRole("tab", { name: "Today" });

    relaunchApp(services);

    expect(await findHeading(/earlier diary/)).toBeOnTheScreen();
  });
});
