.background { fill: #000000; }
.artwork { filter: grayscale(1); }
