const REQUEST_TIMEOUT_MS = 15_000;
const INVALID_EMAIL_MESSAGE = "Enter an email address like you@example.com.";

const getElement = (id) => document.getElementById(id);
const { redirectUri, codeChallenge, state } = getElement("authorization").dataset;
const emailInput = getElement("email");
const codeInput = getElement("code");
const steps = {
  email: { view: getElement("email-step"), error: getElement("email-error"), input: emailInput },
  code: { view: getElement("code-step"), error: getElement("code-error"), input: codeInput },
  done: { view: getElement("done-step"), error: getElement("done-error") }
};

let sessionToken = null;

/** An error whose message is written for the user. */
class SignInError extends Error {}

function formatDelay(seconds) {
  const formatter = new Intl.RelativeTimeFormat("en");
  const minutes = Math.ceil(seconds / 60);
  return minutes <= 90
    ? formatter.format(minutes, "minute")
    : formatter.format(Math.ceil(minutes / 60), "hour");
}

function describeFailure(error, headers) {
  switch (error.code) {
    case "invalid_email":
      return INVALID_EMAIL_MESSAGE;
    case "invalid_code":
      return error.message;
    case "rate_limited":
      return `Too many tries for now. Try again ${formatDelay(headers.get("Retry-After"))}.`;
    case "email_unavailable":
      return "We couldn't send the email. Check the address, or try again in a few minutes.";
    default:
      return "Something went wrong on our side. Try again in a moment.";
  }
}

async function postJson(path, body) {
  const controller = new AbortController();
  setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  const response = await fetch(path, {
    method: "POST",
    headers: {
      "Content-Type": "application/json",
      ...(sessionToken && { Authorization: `Bearer ${sessionToken}` })
    },
    body: JSON.stringify(body),
    signal: controller.signal
  });
  if (!response.ok) {
    const { error } = await response.json();
    throw new SignInError(describeFailure(error, response.headers));
  }
  return response;
}

function showError(step, message) {
  step.error.textContent = message;
  step.input?.setAttribute("aria-invalid", String(message !== ""));
  getElement("code-status").textContent = "";
}

function showStep(step) {
  for (const candidate of Object.values(steps)) {
    candidate.view.hidden = candidate !== step;
  }
  showError(step, "");
  step.input?.focus();
}

/** Runs `action` unless the step is busy, and shows a failure beside the step's field. */
async function runAction(step, action) {
  if (step.view.getAttribute("aria-busy") === "true") {
    return;
  }
  step.view.setAttribute("aria-busy", "true");
  showError(step, "");
  try {
    await action();
  } catch (error) {
    const offlineMessage = "We couldn't reach Stamplet. Check your connection and try again.";
    showError(step, error instanceof SignInError ? error.message : offlineMessage);
    step.input?.focus();
  } finally {
    step.view.removeAttribute("aria-busy");
  }
}

function readEmail() {
  const email = emailInput.value.trim();
  if (!/^\S+@\S+\.\S+$/.test(email)) {
    throw new SignInError(INVALID_EMAIL_MESSAGE);
  }
  return email;
}

function showCodeStep() {
  getElement("recipient").textContent = readEmail();
  codeInput.value = "";
  showStep(steps.code);
}

async function sendCode() {
  await postJson("request", { email: readEmail() });
  showCodeStep();
}

async function resendCode() {
  await sendCode();
  getElement("code-status").textContent = "A new code is on its way. Look in spam, too.";
}

async function verifyCode() {
  // NFKC converts the full-width digits of East Asian keyboards.
  const code = codeInput.value.normalize("NFKC").replace(/\D/g, "");
  if (code.length !== 6) {
    throw new SignInError("Enter all six digits from the email.");
  }
  const response = await postJson("verify", { email: readEmail(), code });
  sessionToken = (await response.json()).token;
  showStep(steps.done);
  await runAction(steps.done, redirectToApp);
}

// An authorization code lasts 60 seconds, so each attempt to open the app requests a new one.
async function redirectToApp() {
  const response = await postJson("authorize", { redirectUri, codeChallenge });
  const url = new URL(redirectUri);
  url.searchParams.set("code", (await response.json()).authorizationCode);
  if (state !== undefined) {
    url.searchParams.set("state", state);
  }
  location.replace(url);
}

function bindAction(element, eventType, step, action) {
  element.addEventListener(eventType, (event) => {
    event.preventDefault();
    runAction(step, action);
  });
}

bindAction(steps.email.view, "submit", steps.email, sendCode);
bindAction(getElement("have-code"), "click", steps.email, showCodeStep);
bindAction(steps.code.view, "submit", steps.code, verifyCode);
bindAction(getElement("resend-code"), "click", steps.code, resendCode);
bindAction(getElement("change-email"), "click", steps.code, () => showStep(steps.email));
bindAction(getElement("open-app"), "click", steps.done, redirectToApp);
