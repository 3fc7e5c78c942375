<!doctype html>
<html lang="{{.Language}}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="color-scheme" content="light dark">
    <meta name="format-detection" content="telephone=no">
    <title>Hullkeep</title>
    <!-- Many mail clients drop style sheets, so the light theme is inline. -->
    <style>
      @media (prefers-color-scheme: dark) {
        .page { background: #09131c !important; }
        .header { background: #0b3553 !important; }
        .card { background: #14222f !important; color: #eaf2f8 !important; }
        .code { background: #16354d !important; color: #6ec3f7 !important; }
        .muted { color: #9db0c0 !important; }
      }
    </style>
  </head>
  <body class="page" style="margin: 0; background: #f2f6fa">
    <table class="page" role="presentation" width="100%" cellpadding="0" cellspacing="0" style="background: #f2f6fa">
      <tr>
        <td align="center" style="padding: 32px 16px">
          <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="max-width: 440px; text-align: center; font-family: -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif">
            <tr>
              <td class="header" style="padding: 24px; border-radius: 16px 16px 0 0; background: #0a5c94; color: #ffffff; font-size: 24px; font-weight: 700">Hullkeep</td>
            </tr>
            <tr>
              <td class="card" style="padding: 32px 24px; border-radius: 0 0 16px 16px; background: #ffffff; color: #10212f">
                <h1 style="margin: 0 0 8px; font-size: 22px; line-height: 28px">{{.Text.Heading}}</h1>
                <p style="margin: 0; font-size: 16px; line-height: 24px">{{.Text.Instruction}}</p>
                <p class="code" style="margin: 24px 0; padding: 20px 0 20px 8px; border-radius: 12px; background: #e3f1fb; color: #0a64a3; font-size: 36px; line-height: 40px; font-weight: 700; letter-spacing: 8px">{{.Code}}</p>
                <p class="muted" style="margin: 0; color: #546675; font-size: 14px; line-height: 20px">{{.Text.Validity}}</p>
              </td>
            </tr>
            <tr>
              <td class="muted" style="padding: 20px 24px 0; color: #546675; font-size: 13px; line-height: 20px">{{.Text.Footer}}</td>
            </tr>
          </table>
        </td>
      </tr>
    </table>
  </body>
</html>
