const fs = require('node:fs');
const http = require('node:http');
const path = require('node:path');
const { once } = require('node:events');
const { createConnectMiddleware } = require('metro');
const metroConfig = require('./metroConfig');

const HOST = '127.0.0.1';
const port = Number(process.env.PORT ?? 8080);
const isProduction = process.argv.includes('--production');
const bundlePath = `/dev/index.bundle?platform=web&dev=${!isProduction}&minify=${isProduction}&lazy=false&unstable_transformProfile=hermes-stable`;

const STATIC_FILES = new Map([
    ['/', 'dev/index.html'],
    ['/preview.css', 'dev/preview.css'],
    ['/fonts/Feather.ttf', 'node_modules/@react-native-vector-icons/feather/fonts/Feather.ttf'],
    ...['Regular', 'Medium', 'SemiBold', 'Bold'].map(weight => [
        `/fonts/Inter-${weight}.ttf`,
        `src/assets/fonts/Inter-${weight}.ttf`,
    ]),
]);
const CONTENT_TYPES = { '.html': 'text/html; charset=utf-8', '.css': 'text/css', '.ttf': 'font/ttf' };

const reloadSubscribers = new Set();

function subscribeToReloads(response) {
    response.writeHead(200, { 'Content-Type': 'text/event-stream' }).flushHeaders();
    reloadSubscribers.add(response);
    response.on('close', () => reloadSubscribers.delete(response));
}

/** Uses Metro's watcher, so that Metro knows of a change before the page asks for the new bundle. */
async function reloadOnEdit(metroServer) {
    const dependencyGraph = await metroServer.getBundler().getBundler().getDependencyGraph();
    dependencyGraph.getWatcher().on('change', ({ changes }) => {
        const changedPaths = [...changes.addedFiles, ...changes.modifiedFiles].map(([filePath]) => filePath);
        if (changedPaths.some(filePath => /^(src|dev)[\\/]/.test(filePath))) {
            reloadSubscribers.forEach(response => response.write('data: reload\n\n'));
        }
    });
}

function handleRequest(request, response, metroMiddleware) {
    const [pathname] = request.url.split('?');
    const filePath = STATIC_FILES.get(pathname);
    if (filePath) {
        response.writeHead(200, { 'Content-Type': CONTENT_TYPES[path.extname(filePath)] });
        response.end(fs.readFileSync(path.join(metroConfig.projectRoot, filePath)));
    } else if (pathname === '/reloads') {
        subscribeToReloads(response);
    } else if (pathname === '/preview.js') {
        request.url = bundlePath;
        metroMiddleware(request, response, () => response.writeHead(500).end());
    } else {
        response.writeHead(404).end();
    }
}

async function startServer() {
    const { middleware, metroServer } = await createConnectMiddleware(metroConfig, {
        watch: !isProduction,
        waitForBundler: true,
    });
    const server = http.createServer((request, response) => handleRequest(request, response, middleware));
    await once(server.listen(port, HOST), 'listening');
    await reloadOnEdit(metroServer);

    const address = `http://${HOST}:${server.address().port}`;
    console.log('Building the preview. The first build takes about a minute.');
    const { ok } = await fetch(`${address}/preview.js`, { method: 'HEAD' });
    console.log(
        ok ? `Preview ready at ${address}` : `The build failed. Fix the error above, then open ${address}`,
    );
}

startServer().catch(error => {
    console.error(error.code === 'EADDRINUSE' ? `Port ${port} is in use. Set PORT to a free port.` : error);
    process.exit(1);
});
