// Puts a StandInPhone's Bridge in Node's reach. test/phone/phone.js is its JavaScript.

#define NAPI_CPP_EXCEPTIONS
#define NODE_ADDON_API_CPP_EXCEPTIONS_ALL
#include <napi.h>

#include <utility>

#include "StandInPhone.h"

namespace kb::phone {
namespace {

std::mutex eventsMutex;
std::vector<Values> events;
std::unique_ptr<StandInPhone> phone;

Value fromNode(const Napi::Value& value) {
  if (value.IsString()) return value.ToString().Utf8Value();
  if (!value.IsArrayBuffer()) return value.ToNumber().DoubleValue();
  auto buffer = value.As<Napi::ArrayBuffer>();
  const auto* first = static_cast<const uint8_t*>(buffer.Data());
  return Bytes(first, first + buffer.ByteLength());
}

Napi::Value toNode(Napi::Env env, const Value& value) {
  if (value.as<double>()) return Napi::Number::New(env, value.number());
  if (value.as<std::string>()) return Napi::String::New(env, value.text());
  if (!value.as<Bytes>()) return env.Null();
  auto buffer = Napi::ArrayBuffer::New(env, value.bytes().size());
  std::ranges::copy(value.bytes(), static_cast<uint8_t*>(buffer.Data()));
  return buffer;
}

void launch(const Napi::CallbackInfo& info) {
  const std::filesystem::path home = fromNode(info[0]).text();
  phone =
      std::make_unique<StandInPhone>(Roots{home, home, fromNode(info[1]).text(), home / "memos"});
  const std::lock_guard lock(eventsMutex);
  events.clear();
  phone->bridge.listen([](Values event) {
    const std::lock_guard guard(eventsMutex);
    events.push_back(std::move(event));
  });
}

Napi::Value call(const Napi::CallbackInfo& info) {
  Values arguments;
  for (size_t at = 1; at < info.Length(); ++at) arguments.push_back(fromNode(info[at]));
  return toNode(info.Env(), phone->bridge.call(fromNode(info[0]).text(), std::move(arguments)));
}

void deliverEvents(const Napi::CallbackInfo& info) {
  std::unique_lock lock(eventsMutex);
  const std::vector<Values> waiting = std::exchange(events, {});
  lock.unlock();
  for (const Values& event : waiting) {
    std::vector<napi_value> values;
    for (const Value& value : event) values.push_back(toNode(info.Env(), value));
    info[0].As<Napi::Function>().Call(values);
  }
}

Napi::Object offer(Napi::Env env, Napi::Object exports) {
  exports["launch"] = Napi::Function::New(env, launch);
  exports["call"] = Napi::Function::New(env, call);
  exports["deliverEvents"] = Napi::Function::New(env, deliverEvents);
  return exports;
}

}  // namespace
}  // namespace kb::phone

using kb::phone::offer;
NODE_API_MODULE(phone, offer)
