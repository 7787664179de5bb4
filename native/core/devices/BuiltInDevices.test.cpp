#include <doctest/doctest.h>

#include <cfenv>
#include <random>

#include "GlazeRig.h"
#include "params/Chorus.h"
#include "params/Compressor.h"
#include "params/Delay.h"
#include "params/Drive.h"
#include "params/Eq.h"
#include "params/Filter.h"
#include "params/Limiter.h"
#include "params/Reverb.h"

namespace kb::test {

namespace {

using Kind = wire::DeviceKind;

struct Subject {
  Kind kind;
  std::span<const ParamRange> ranges;
};

const std::vector<Subject> kEffects{
    {Kind::kEq, params::Eq::kRanges},           {Kind::kCompressor, params::Compressor::kRanges},
    {Kind::kLimiter, params::Limiter::kRanges}, {Kind::kFilter, params::Filter::kRanges},
    {Kind::kDrive, params::Drive::kRanges},     {Kind::kChorus, params::Chorus::kRanges},
    {Kind::kDelay, params::Delay::kRanges},     {Kind::kReverb, params::Reverb::kRanges}};

// Throws a knob to each end and back while a low tone sounds. A click is a bend sharper than the
// settled sound has on either side of the jump, by 2% of its height.
void checkJumps(DeviceRig& rig, uint32_t index, const ParamRange& range) {
  CAPTURE(index);
  rig.render(0.45);
  for (const float value : {range.max, range.min, range.max, range.defaultValue}) {
    CAPTURE(value);
    const Take before = rig.render(0.03);
    rig.set({{index, value}});
    Take around = before;
    around += rig.render(0.08);
    const Take after = rig.render(0.03);
    CHECK(around.sharpestBend() <=
          2 * std::max(before.sharpestBend(), after.sharpestBend()) + around.peak() / 50);
  }
}

void setAtRandom(DeviceRig& rig, std::span<const ParamRange> ranges, std::mt19937& random) {
  for (uint32_t index = 0; index < ranges.size(); ++index) {
    const float travels[] = {0, 1, static_cast<float>(random() % 1000) / 1000};
    rig.set({{index, ranges[index].valueAt(travels[random() % 3])}});
  }
}

void feedNoise(DeviceRig& rig, std::mt19937& random) {
  rig.input = [&](double) { return static_cast<double>(random() % 2001) / 1000 - 1; };
}

}  // namespace

TEST_CASE("no jump of an effect's parameter clicks") {
  for (const double rateHz : kRatesHz) {
    for (const Subject& effect : kEffects) {
      CAPTURE(rateHz);
      CAPTURE(effect.kind);
      for (uint32_t index = 0; index < effect.ranges.size(); ++index) {
        DeviceRig rig(effect.kind, rateHz);
        if (effect.kind == Kind::kEq)
          rig.set({{params::Eq::kBand1GainDb, 9}, {params::Eq::kBand2GainDb, -9}});
        rig.feedTone(103, 0.5);
        checkJumps(rig, index, effect.ranges[index]);
      }
    }
  }
}

TEST_CASE("no jump of one of Glaze's parameters clicks") {
  using P = params::Glaze;
  for (const double rateHz : kRatesHz) {
    CAPTURE(rateHz);
    for (uint32_t index = 0; index < P::kCount; ++index) {
      GlazeRig rig({{P::kOsc2Wave, wire::Wave::kSine}, {P::kOsc2Level, 0.3}, {P::kUnison, 2}},
                   rateHz);
      rig.set({{P::kCutoffHz, 300}, {P::kEnvelopeSemis, 12}, {P::kLfoToLevel, 0.3}});
      rig.press(45, 0.7f);
      checkJumps(rig, index, P::kRanges[index]);
    }
  }
}

TEST_CASE("extreme settings in any order leave an effect bounded, and it dies away after") {
  std::mt19937 random(1);
  for (const double rateHz : kRatesHz) {
    for (const Subject& effect : kEffects) {
      CAPTURE(rateHz);
      CAPTURE(effect.kind);
      DeviceRig rig(effect.kind, rateHz);
      feedNoise(rig, random);
      float peak = 0.0f;
      for (int round = 0; round < 150; ++round) {
        setAtRandom(rig, effect.ranges, random);
        rig.transport.tempoBpm = std::array{1, 120, 999}[random() % 3];
        peak = std::max(peak, rig.render(round % 3 == 0 ? 0.05 : 0.001).peak());
      }
      // Four resonant bands on one spot really do add this much.
      CHECK(toDb(peak) < (effect.kind == Kind::kEq ? 110 : 40));

      rig.feedTone(0, 0);
      rig.transport.tempoBpm = 999;
      const float first = rig.render(2).peak();
      CHECK(rig.render(1).peak() <= first * 0.6f);
    }
  }
}

TEST_CASE("extreme settings and notes leave Glaze bounded") {
  std::mt19937 random(2);
  for (const double rateHz : kRatesHz) {
    GlazeRig rig({}, rateHz);
    for (int round = 0; round < 300; ++round) {
      setAtRandom(rig, params::Glaze::kRanges, random);
      rig.set(
          {{static_cast<uint32_t>(round % 60), std::array{NAN, INFINITY, -1e9f}[random() % 3]}});
      const uint8_t pitch = std::array<uint8_t, 3>{0, 64, 127}[random() % 3];
      if (round % 8 == 0) rig.send(Event::kSilence, 0, 0);
      rig.press(pitch, 1, random() % kBlockFrames);
      rig.play({Event::kNoteBend, kBlockFrames - 1, pitch, pitch,
                std::array{-96.0f, 0.0f, 96.0f}[random() % 3]});
      REQUIRE(toDb(rig.render(round % 3 == 0 ? 0.03 : 0.001).peak()) < 50);
    }
  }
}

// Denormal numbers are what makes a dying tail slow, and making one raises the underflow flag.
TEST_CASE("a tail dies to zero without lingering in denormal numbers") {
  std::mt19937 random(3);
  for (const Subject& effect : kEffects) {
    CAPTURE(effect.kind);
    DeviceRig rig(effect.kind, 48'000);
    if (effect.kind == Kind::kReverb) rig.set({{params::Reverb::kDecaySeconds, 0.3}});
    if (effect.kind == Kind::kChorus) rig.set({{params::Chorus::kFeedback, 0.6}});
    rig.transport.tempoBpm = 999;
    feedNoise(rig, random);
    rig.render(0.2);
    rig.feedTone(0, 0);
    int slowBlocks = 0;
    for (int block = 0; block < 3000; ++block) {
      std::feclearexcept(FE_UNDERFLOW);
      rig.render(0.001);
      slowBlocks += std::fetestexcept(FE_UNDERFLOW) != 0;
    }
    CHECK(slowBlocks < 10);
    CHECK(rig.render(0.1).peak() < 1e-15f);
  }
}

TEST_CASE("below its ceiling the limiter only delays, also after it has worked") {
  for (const double rateHz : kRatesHz) {
    DeviceRig rig(Kind::kLimiter, rateHz);
    const auto passesUnchanged = [&] {
      const int64_t first = rig.context.frame - rig.device->latencyFrames();
      const Take take = rig.render(0.1);
      for (int64_t at = std::max<int64_t>(-first, 0); at < std::ssize(take.left); ++at) {
        if (take.left[at] !=
            static_cast<float>(rig.input(static_cast<double>(first + at) / rateHz)))
          return false;
      }
      return true;
    };
    rig.feedTone(997, 0.88);
    CHECK(passesUnchanged());
    rig.feedTone(997, 4);
    rig.render(1);
    CHECK(toDb(rig.render(0.2).peak()) == doctest::Approx(-1).epsilon(0.005));
    rig.feedTone(997, 0.88);
    rig.render(1);
    CHECK(passesUnchanged());
  }
}

TEST_CASE("the limiter holds a loud bass note down without distorting it") {
  DeviceRig rig(Kind::kLimiter, 48'000, {{params::Limiter::kGainDb, 12}});
  rig.feedTone(41, 1);
  rig.render(0.2);
  const Take take = rig.render(0.5);
  CHECK(take.dbAt(41) == doctest::Approx(-1).epsilon(0.01));
  CHECK(take.dbAt(123) < -80);
}

}  // namespace kb::test
