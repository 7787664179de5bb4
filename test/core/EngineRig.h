#pragma once

#include <array>
#include <map>

#include "RealtimeScope.h"
#include "engine/settle.h"
#include "messages/mixer.h"

namespace kb::test {

struct MemoryFiles final : FileSource {
  size_t read(uint32_t file, uint64_t offset, std::span<std::byte> into) override {
    const size_t count = std::min<uint64_t>(into.size(), size(file) - std::min(offset, size(file)));
    if (count > 0) std::copy_n(&bytes[file][offset], count, into.data());
    return count;
  }
  uint64_t size(uint32_t file) override { return bytes[file].size(); }

  std::map<uint32_t, std::vector<std::byte>> bytes;
};

// The whole engine with a Loader, driven as a platform would drive it. It keeps all that comes out.
class EngineRig {
 public:
  static constexpr uint32_t kMaster = 1;

  struct Track {
    uint32_t strip, instrument;
  };

  explicit EngineRig(double rateHz = 48'000, int bufferFrames = 128, UnitSource* units = nullptr,
                     OutsideClock* clock = nullptr)
      : engine(rateHz, units, clock), rateHz_(rateHz), bufferFrames_(bufferFrames) {
    send(wire::SetStrip{.node = kMaster, .outputOn = true}, wire::SetOrder{order_});
  }

  template <class... Messages>
  void send(const Messages&... messages) {
    wire::Batch batch;
    (batch.add(messages), ...);
    engine.receive(batch.cells());
  }

  uint32_t newNode() { return ++lastNode_; }

  Track addTrack(wire::DeviceKind kind) {
    const Track track{newNode(), newNode()};
    order_.insert(order_.begin(), track.strip);
    send(wire::CreateDevice{track.instrument, kind},
         wire::SetStrip{.node = track.strip,
                        .instrument = track.instrument,
                        .output = kMaster,
                        .outputOn = true,
                        .sendsOn = true},
         wire::SetOrder{order_});
    return track;
  }

  void settle() { kb::settle(engine, loader_, reports); }

  void render(int frames) {
    size_t at = output[0].size();
    for (auto& side : output) side.resize(at + frames);
    while (at < output[0].size()) {
      settle();
      const int count = std::min(bufferFrames_, static_cast<int>(output[0].size() - at));
      const RealtimeScope realtime;
      engine.render({.output = {&output[0][at], &output[1][at]},
                     .frames = count,
                     .heardAtSeconds = static_cast<double>(at) / rateHz_});
      at += count;
    }
    settle();
  }

  // Their lists last until the next render.
  template <class Report>
  std::vector<Report> reported() const {
    std::vector<Report> found;
    wire::each<Report>(reports.cells(), [&](const Report& report) { found.push_back(report); });
    return found;
  }

  Engine engine;
  MemoryFiles files;
  std::array<std::vector<float>, 2> output;
  wire::Batch reports;

 private:
  Loader loader_{files};
  double rateHz_;
  int bufferFrames_;
  uint32_t lastNode_ = kMaster;
  std::vector<uint32_t> order_{kMaster};
};

}  // namespace kb::test
