// The core's face in WebAssembly, which native/wasm/core.js wraps. An instance holds either one
// Engine or one Loader.

#include "base/Signal.h"
#include "engine/Engine.h"
#include "loader/Loader.h"
#include "native/wasm/HostUnits.h"

KB_IMPORT(readFile) size_t hostReadFile(uint32_t file, double offset, void* into, size_t bytes);
KB_IMPORT(fileSize) double hostFileSize(uint32_t file);

namespace kb::wasm {

struct HostFiles final : FileSource {
  size_t read(uint32_t file, uint64_t offset, std::span<std::byte> into) override {
    return hostReadFile(file, static_cast<double>(offset), into.data(), into.size());
  }
  uint64_t size(uint32_t file) override { return static_cast<uint64_t>(hostFileSize(file)); }
};

HostFiles files;
HostUnits units;
Engine* engine;
Loader* loader;
std::vector<wire::Cell> inbox;
// Left and right out, then left and right in.
float audio[4][kBlockFrames];
// The address and byte length of each batch that the last call gave.
uintptr_t outbox[4];

uintptr_t* post(wire::Cells first, wire::Cells second = {}) {
  outbox[0] = reinterpret_cast<uintptr_t>(first.data());
  outbox[1] = first.size_bytes();
  outbox[2] = reinterpret_cast<uintptr_t>(second.data());
  outbox[3] = second.size_bytes();
  return outbox;
}

KB_EXPORT(inbox) void* wasmInbox(size_t bytes) {
  inbox.resize(wire::cellsFor(bytes));
  return inbox.data();
}

KB_EXPORT(createLoader) void wasmCreateLoader() { loader = new Loader(files); }
KB_EXPORT(serve) uintptr_t* wasmServe() { return post(loader->serve(inbox)); }

KB_EXPORT(createEngine) float* wasmCreateEngine(double sampleRateHz) {
  engine = new Engine(sampleRateHz, &units);
  return audio[0];
}
KB_EXPORT(receive) void wasmReceive() { engine->receive(inbox); }
KB_EXPORT(poll) uintptr_t* wasmPoll() {
  const Engine::Mail mail = engine->poll();
  return post(mail.reports, mail.requests);
}
KB_EXPORT(render) void wasmRender(bool hasInput, double heardAtSeconds, float load) {
  engine->render({.output = {audio[0], audio[1]},
                  .input = {hasInput ? audio[2] : nullptr, hasInput ? audio[3] : nullptr},
                  .frames = kBlockFrames,
                  .heardAtSeconds = heardAtSeconds,
                  .load = load});
}
KB_EXPORT(renderOffline) void wasmRenderOffline(int blocks) { engine->renderOffline(blocks); }

}  // namespace kb::wasm

// The standard library prints before it aborts, which would make the module import a file system.
void std::__libcpp_verbose_abort(const char*, ...) noexcept { __builtin_trap(); }
extern "C" void __abort_message(const char*, ...) { __builtin_trap(); }
