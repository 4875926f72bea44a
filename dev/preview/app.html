<!doctype html>
<html lang="en">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
        <link rel="icon" href="data:," />
        <title>Tonefall</title>
        <style>
            html,
            body,
            #root {
                display: flex;
                width: 100%;
                height: 100%;
                margin: 0;
                overflow: hidden;
                background: #303030;
                user-select: none;
            }
        </style>
    </head>
    <body>
        <div id="root"></div>
        <script type="module" src="./load-app.ts"></script>
    </body>
</html>
