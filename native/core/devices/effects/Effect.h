#pragma once

#include <numbers>
#include <utility>

#include "device/Device.h"
#include "devices/parts/Knobs.h"

namespace kb::devices {

// What the built-in effects share. `Table` is an effect's generated list of parameters.
template <class Table>
class Effect : public Device, protected Table {
 public:
  void setParam(uint32_t index, float value, int) noexcept final { knobs_.set(index, value); }

  void process(const DeviceBlock& block) noexcept final {
    if (knobs_.advance(block.waking) || block.waking) retune();
    if (block.waking) restart();
    render(block);
  }

 protected:
  explicit Effect(double sampleRateHz) : rateHz_(sampleRateHz), knobs_(sampleRateHz) {}

  // Audio thread. Works out what follows from the knobs, when they have moved.
  virtual void retune() noexcept {}
  // Audio thread. Forgets all sound, after sleep or bypass.
  virtual void restart() noexcept = 0;
  virtual void render(const DeviceBlock& block) noexcept = 0;

  float framesOf(float ms) const noexcept { return static_cast<float>(ms * rateHz_ / 1000); }

  // Blends at constant power. At either end of the mix, one of the two is all that is left.
  void mixIn(Signal& dry, const Signal& wet) const noexcept {
    const auto gainOf = [](float share) { return std::sin(share * std::numbers::pi_v<float> / 2); };
    const Ramp mix = knobs_.ramp(Table::kMix);
    if (mix.is(1)) return dry.copy(wet);
    dry.scale({gainOf(1 - mix.from), gainOf(1 - mix.to)});
    dry.add(wet, {gainOf(mix.from), gainOf(mix.to)});
  }

  const double rateHz_;
  Knobs<Table> knobs_;
};

}  // namespace kb::devices
