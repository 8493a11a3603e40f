name: thrum-training
channels:
  - conda-forge
  - nodefaults
dependencies:
  - python=3.12
  - pytorch-cpu=2.10
  - onnx=1.21
  - onnxruntime=1.24
  - numpy=2.5
  - scipy=1.18
  - ruff
  - mypy
