<!doctype html>
<html lang="en">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="color-scheme" content="light dark" />
        <link rel="icon" href="data:," />
        <title>Tapcrib</title>
        <style>
            /* Shown until the bundle has rendered. */
            #root:empty::before {
                content: 'Starting Tapcrib…';
                position: fixed;
                inset: 0;
                display: grid;
                place-content: center;
                font: 16px sans-serif;
                opacity: 0.7;
            }
        </style>
    </head>
    <body>
        <div id="root"></div>
    </body>
</html>
