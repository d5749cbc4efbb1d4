{# Mail clients need tables and inline styles, and block remote images and fonts. #}
<!doctype html>
<html lang="en">
<head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>Reset your Blazebook password</title>
</head>
<body style="margin: 0; padding: 24px 16px; background: #f4f2ec; color: #1b211d; font: 16px/1.5 Inter, -apple-system, 'Segoe UI', Helvetica, Arial, sans-serif;">
    <table role="presentation" align="center" cellpadding="0" cellspacing="0" style="width: 100%; max-width: 480px; table-layout: fixed;">
        <tr>
            <td style="padding: 20px 28px; border-radius: 20px 20px 0 0; background: #1f4d38; color: #f4f2ec; font: 600 22px Fraunces, Georgia, serif;">Blazebook</td>
        </tr>
        <tr>
            <td style="padding: 28px; border-radius: 0 0 20px 20px; background: #ffffff; overflow-wrap: break-word;">
                <h1 style="margin: 0 0 12px; font: 600 26px/1.2 Fraunces, Georgia, serif;">Reset your password</h1>
                <p style="margin: 0 0 24px;">Hi {{ trail_name }}, choose a new password to get back to your logbook. This link works once, for one hour.</p>
                <a href="{{ url }}" style="display: block; padding: 14px 16px; border-radius: 14px; background: #256847; color: #ffffff; font-weight: 600; text-align: center; text-decoration: none;">Choose a new password</a>
                <p style="margin: 24px 0 0; color: #5f675f; font-size: 14px;">If you didn’t ask for this, ignore this email. Your password stays the same.</p>
            </td>
        </tr>
    </table>
</body>
</html>
