<!doctype html>
<html lang="en">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
        <title>%WEB_TITLE%</title>
        <link rel="manifest" href="/manifest.webmanifest" />
        <link rel="apple-touch-icon" href="/icon-180.png" />
        <style>
            html,
            body,
            #root {
                height: 100%;
            }
            body {
                overflow: hidden;
                background: #2c3e50;
            }
            #root {
                display: flex;
            }
            /* The launch screen, until the app fills the page. */
            #root:empty::before {
                content: '';
                width: 90px;
                height: 90px;
                margin: auto;
                border-radius: 20px;
                background: url(/icon-180.png) center / cover;
            }
        </style>
    </head>
    <body>
        <noscript>This app needs JavaScript.</noscript>
        <div id="root"></div>
    </body>
</html>
