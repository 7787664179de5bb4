#include "devices/glaze/FilterBank.h"

#include "devices/glaze/Envelope.h"
#include "devices/parts/Svf.h"

namespace kb::devices {

namespace {

// Adds the sum of each frame's lanes to four frames of a channel.
inline void addAcross(float* to, const Quad& frames) noexcept {
  const auto halved = [](Vec4 a, Vec4 b) {
    return __builtin_shufflevector(a, b, 0, 2, 4, 6) + __builtin_shufflevector(a, b, 1, 3, 5, 7);
  };
  store(to, load(to) + halved(halved(frames[0], frames[1]), halved(frames[2], frames[3])));
}

inline Vec4 warpAt(Vec4 octaves) noexcept {
  return tanPi(vmin(exp2Of(clamped(octaves, -13, 0)), splat(wire::kHighestCutoffShare)));
}

}  // namespace

FilterBank::Shapes FilterBank::shapesAt(float resonance) const noexcept {
  const FilterShape first = FilterShape::resonant(lanes_[0].type, resonance);
  const Quad fields = gatherFours([&](const FilterLane& lane) {
    const auto [damping, dry, band, low] =
        lane.type == lanes_[0].type ? first : FilterShape::resonant(lane.type, resonance);
    return Vec4{damping, 2 * dry, band, low};
  });
  return {fields[0], fields[1], fields[2], fields[3]};
}

template <bool kAnyType>
void FilterBank::run() noexcept {
  const Shapes before = shapesAt(resonance_.from);
  const Shapes shapes = resonance_.is(resonance_.to) ? before : shapesAt(resonance_.to);
  Vec4 bandWeight = before.band;
  const Vec4 bandStep = (shapes.band - bandWeight) * (1.0f / kBlockFrames);
  const Vec4 steep =
      gather([](auto& lane) { return lane.type == wire::FilterType::kLow24 ? 1.0f : 0.0f; });
  const Vec4 firstWeight = shapes.low - steep, secondWeight = steep / 2;
  const Vec4 pans = gather([](auto& lane) { return lane.pan; });
  const bool isSpread = largestOf(vabs(pans)) > 0;

  Quad warps = gatherFours([](auto& lane) { return lane.cutoffs; });
  for (Vec4& warp : warps) warp = warpAt(warp);
  const Quad gains = gatherFours([](auto& lane) { return lane.gains / 2; });
  const Quad held = gatherFours([](auto& lane) { return lane.memory->integrators; });
  const Vec4 lastWarp = gather([](auto& lane) { return lane.memory->warp; });
  const Vec4 firstWarp = lastWarp > 0.0f ? lastWarp : warps[0];
  Vec4 gain = gather([](auto& lane) { return lane.memory->gain / 2; });
  Svf first{held[0], held[1]}, second{held[2], held[3]};
  auto tuning = Svf::Tuning::of(firstWarp, before.damping);
  auto secondTuning = Svf::Tuning::of(firstWarp, splat(kSteepDamping));

  for (int step = 0; step < kSteps; ++step) {
    const auto retune =
        tuning.stepToward(Svf::Tuning::of(warps[step], shapes.damping), kStepFrames / 4);
    const auto secondRetune = secondTuning.stepToward(
        Svf::Tuning::of(warps[step], splat(kSteepDamping)), kStepFrames / 4);
    const Vec4 gainStep = (gains[step] - gain) * (1.0f / kStepFrames);
    const auto runFrame = [&](Vec4 input) __attribute__((always_inline)) {
      gain += gainStep;
      const Svf::Doubled out = first.run(input, tuning);
      if constexpr (!kAnyType) return out.low * gain;

      bandWeight += bandStep;
      return gain * (shapes.dry * input + bandWeight * out.band + firstWeight * out.low +
                     secondWeight * second.run(out.low, secondTuning).low);
    };
    for (int at = step * kStepFrames; at < (step + 1) * kStepFrames; at += 4) {
      tuning += retune;
      secondTuning += secondRetune;
      const Quad in = gatherFours([at](auto& lane) { return lane.canvas.fourAt(at); });
      const Quad out{runFrame(in[0]), runFrame(in[1]), runFrame(in[2]), runFrame(in[3])};
      addAcross(output_.channels[0] + at, out);
      if (isSpread) {
        addAcross(output_.channels[1] + at,
                  {out[0] * pans, out[1] * pans, out[2] * pans, out[3] * pans});
      }
    }
  }

  const Quad left = transposed({first.band, first.low, second.band, second.low});
  for (size_t index = 0; index < count_; ++index) {
    const FilterLane& lane = lanes_[index];
    *lane.memory = {flushed(left[index]), warps[kSteps - 1][index], lane.gains[kSteps - 1]};
  }
}

void FilterBank::finish() noexcept {
  if (count_ == 0) return;
  for (size_t spare = count_; spare < lanes_.size(); ++spare) {
    lanes_[spare] = FilterLane{.type = lanes_[0].type, .memory = &silence_};
  }
  const bool allLow12 = std::ranges::all_of(
      lanes_, [](const FilterLane& lane) { return lane.type == wire::FilterType::kLow12; });
  allLow12 ? run<false>() : run<true>();
  count_ = 0;
}

}  // namespace kb::devices
