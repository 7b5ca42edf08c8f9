{#- Mail clients drop SVG and most style sheets, so the layout is tables with inline styles. The
    perforations are gradients; a client without them shows a plain paper card. -#}
<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <meta name="format-detection" content="telephone=no" />
    <title>Your Stamplet code</title>
    <style>
      .stamp {
        background-image:
          radial-gradient(circle at 10px 0, var(--header) 5px, transparent 5.5px),
          radial-gradient(circle at 10px 20px, var(--header) 5px, transparent 5.5px),
          radial-gradient(circle at 0 10px, var(--header) 5px, transparent 5.5px),
          radial-gradient(circle at 20px 10px, var(--header) 5px, transparent 5.5px);
        background-position: -10px top, -10px bottom, left -10px, right -10px;
        background-repeat: repeat-x, repeat-x, repeat-y, repeat-y;
        background-size: 20px 20px;
        --header: #e3a7ad;
      }
      @media (prefers-color-scheme: dark) {
        .background { background-color: #1e1917 !important; }
        .surface { background-color: #2a2320 !important; border-color: #463b35 !important; }
        .header { background-color: #5c343b !important; }
        .stamp { --header: #5c343b; }
        .text { color: #f5ece4 !important; }
        .muted { color: #c4b0a2 !important; border-color: #463b35 !important; }
      }
    </style>
  </head>
  <body class="background" style="margin: 0; background-color: #fcf9f4">
    <div style="display: none">It works once, for the next {{ lifetime_minutes }} minutes.</div>
    <table role="presentation" width="100%" cellpadding="0" cellspacing="0">
      <tr>
        <td class="background" align="center" style="padding: 24px 12px; background-color: #fcf9f4; font-family: Inter, -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif">
          <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="max-width: 460px">
            <tr>
              <td class="header" align="center" style="padding: 40px 12px; border-radius: 30px 30px 0 0; background-color: #e3a7ad">
                <table role="presentation" width="260" cellpadding="0" cellspacing="0">
                  <tr>
                    <td class="stamp" style="padding: 18px; background-color: #fffdf9">
                      <table role="presentation" width="100%" cellpadding="0" cellspacing="0">
                        <tr>
                          <td align="center" height="124" style="background-color: #8f4a55; color: #fffdf9">
                            <div style="font-size: 12px; font-weight: 600; letter-spacing: 3px; line-height: 20px">STAMPLET</div>
                            <div style="font-size: 40px; font-weight: 600; letter-spacing: 5px; line-height: 52px">{{ code }}</div>
                          </td>
                        </tr>
                      </table>
                    </td>
                  </tr>
                </table>
              </td>
            </tr>
            <tr>
              <td class="surface" style="padding: 30px; border: 1px solid #e4d8ce; border-top: 0; border-radius: 0 0 30px 30px; background-color: #fffefe">
                <h1 class="text" style="margin: 0 0 10px; color: #3d302a; font-family: Fraunces, Georgia, serif; font-size: 28px; font-weight: 600; line-height: 34px">Here's your code</h1>
                <p class="text" style="margin: 0 0 22px; color: #3d302a; font-size: 16px; line-height: 24px">Enter it on the sign-in page to open your diary. It works once, for the next {{ lifetime_minutes }}&nbsp;minutes.</p>
                <p class="muted" style="margin: 0; padding-top: 20px; border-top: 1px solid #e4d8ce; color: #6f584a; font-size: 14px; line-height: 21px">Didn't ask for a code? You can ignore this email. Nobody can sign in without the code, so keep it to yourself.</p>
              </td>
            </tr>
            <tr>
              <td class="muted" align="center" style="padding-top: 20px; color: #6f584a; font-size: 13px; line-height: 20px">Stamplet &middot; One small stamp for every day</td>
            </tr>
          </table>
        </td>
      </tr>
    </table>
  </body>
</html>
