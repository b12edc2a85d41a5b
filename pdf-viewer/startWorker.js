// The page's first script. A worker cannot start while the script that created it runs, so this one is separate
// from `index.js`: the worker then loads while the page parses its resources and evaluates pdf.js.
const workerScript = JSON.parse(document.getElementById('worker').textContent);

window.pdfWorkerPort = new Worker(URL.createObjectURL(new Blob([workerScript], { type: 'text/javascript' })));
